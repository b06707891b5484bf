import { PHONE_SERVICES } from '@oddtrack/app/src/native/phoneServices';
import Constants from 'expo-constants';
import { startDevApp } from '../device/startDevApp';

startDevApp(Constants.expoConfig?.extra?.devServerUrl as string, PHONE_SERVICES);
