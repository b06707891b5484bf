import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A dialog has a window of its own, and would stay above the screen that an alert or a link opens. */
export function useCloseOnLeave(close: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', close), [navigation, close]);
}
