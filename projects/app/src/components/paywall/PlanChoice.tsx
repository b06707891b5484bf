import type { Plan } from '@oddtrack/shared';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PlanOffer } from '../../services/billing/types';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  offers: PlanOffer[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

export function PlanChoice({ offers, chosen, onChoose }: Props) {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={t('plans')} style={styles.plans}>
      {offers.map(({ plan, price }) => (
        <Tappable
          key={plan}
          haptic
          role="radio"
          aria-checked={plan === chosen}
          onPress={() => onChoose(plan)}
          style={[styles.plan, plan === chosen && styles.chosen]}
        >
          <View style={styles.nameLine}>
            <Text variant="label" style={styles.name}>
              {t(`plan.${plan}.name`)}
            </Text>
            {plan === chosen ? (
              <CircleCheck size={20} color={colors.accent} />
            ) : (
              <Circle size={20} strokeWidth={1.4} color={colors.muted} />
            )}
          </View>
          {price !== null && <Text variant="heading">{price}</Text>}
          <Text variant="caption" tone="muted">
            {t(`plan.${plan}.${price === null ? 'unpriced' : 'period'}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plans: { flexDirection: 'row', gap: 10 },
  plan: {
    flex: 1,
    gap: 1,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
  nameLine: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
}));
