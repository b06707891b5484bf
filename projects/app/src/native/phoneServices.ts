import { keychainVault } from './keychainVault';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeMap } from './NativeMap';
import { nativeShare } from './nativeShare';

/** What a phone provides by itself, with no outside service behind it. */
export const PHONE_SERVICES = {
  MapView: NativeMap,
  DatePicker: NativeDatePicker,
  share: nativeShare,
  vault: keychainVault,
};
