import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme/metrics';

export const feedStyles = StyleSheet.create({
  inset: { marginHorizontal: GUTTER },
  banner: { marginHorizontal: GUTTER, marginBottom: 8 },
});
