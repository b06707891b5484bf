import { Share } from 'react-native';

export async function nativeShare(text: string): Promise<void> {
  // The link travels in the message, because Android drops `url`.
  await Share.share({ message: text });
}
