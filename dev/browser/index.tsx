import '@expo/metro-runtime';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { startDevApp } from '../device/startDevApp';
import { BrowserDatePicker } from './BrowserDatePicker';
import { LeafletMap } from './map/LeafletMap';
import { shareInBrowser } from './shareInBrowser';
import { SystemLayer } from './SystemLayer';

startDevApp(location.origin, {
  MapView: LeafletMap,
  DatePicker: BrowserDatePicker,
  SystemLayer,
  share: shareInBrowser,
  vault: { get: (key) => AsyncStorage.getItem(key), set: (key, value) => AsyncStorage.setItem(key, value) },
});
