import { View, type ViewProps } from 'react-native';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Tappable } from './Tappable';

export function Card({ onPress, style, ...props }: ViewProps & { onPress?: () => void }) {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Tappable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
