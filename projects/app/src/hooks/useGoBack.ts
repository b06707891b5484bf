import { useNavigation } from '@react-navigation/native';

/** Closes this screen. The second tap of a double tap must not close the one beneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
