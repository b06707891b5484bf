import { format } from 'date-fns/format';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Tappable, type TappableProps } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props extends Omit<TappableProps, 'children' | 'style'> {
  day: Date;
  isToday?: boolean;
  state: 'open' | 'selected' | 'locked';
}

const FIGURE_TONES = { open: 'text', selected: 'onAccent', locked: 'muted' } as const;

export function DayTile({ day, isToday = false, state, ...props }: Props) {
  const { t } = useTranslation(['find', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const wordTone = state === 'selected' ? 'onAccent' : 'muted';
  return (
    <Tappable style={[styles.tile, styles[state]]} {...props}>
      <Text variant="badge" tone={wordTone}>
        {isToday ? t('day.today') : format(day, 'EEE')}
      </Text>
      <Text variant="headline" tone={FIGURE_TONES[state]}>
        {format(day, 'd')}
      </Text>
      <View style={styles.foot}>
        {state === 'locked' && <Lock size={9} strokeWidth={3} color={colors.pro} />}
        <Text variant="badge" tone={state === 'locked' ? 'pro' : wordTone}>
          {state === 'locked' ? t('common:badge.pro') : format(day, 'MMM')}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { minWidth: 52, alignItems: 'center', padding: 5, borderRadius: RADIUS.field, borderWidth: 1 },
  open: { borderColor: colors.well, backgroundColor: colors.well },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  locked: { borderColor: colors.border },
  foot: { flexDirection: 'row', alignItems: 'center', gap: 3 },
}));
