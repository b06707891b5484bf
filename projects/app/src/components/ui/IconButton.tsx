import type { LucideIcon } from 'lucide-react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Spinner } from './Spinner';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  busy?: boolean;
}

export function IconButton({ icon: Icon, label, busy, style, ...props }: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tappable aria-label={label} aria-busy={busy} style={[styles.round, style]} {...props}>
      {busy ? <Spinner size="inline" /> : <Icon size={20} color={colors.text} />}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  round: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
