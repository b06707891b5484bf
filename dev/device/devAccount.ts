import { once } from '@oddtrack/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEV_STORAGE_KEYS } from './identity';

/** Stands for the phone's owner at the fake store and the fake push service. Copy it to another device to restore there. */
export const devAccount = once(async () => {
  const account =
    (await AsyncStorage.getItem(DEV_STORAGE_KEYS.account)) ??
    `account-${Math.random().toString(36).slice(2, 10)}`;
  await AsyncStorage.setItem(DEV_STORAGE_KEYS.account, account);
  return account;
});
