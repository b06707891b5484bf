import { useIsFocused, useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCheckout } from '../../hooks/queries/useBilling';
import { useEntitlementCheck } from '../../hooks/queries/useEntitlementCheck';
import { useTier } from '../../hooks/useTier';
import { useStored } from '../../store';
import { OutcomeBanner } from '../paywall/OutcomeBanner';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function SubscriptionCard() {
  const { t } = useTranslation(['settings', 'paywall']);
  const navigation = useNavigation();
  const tier = useTier();
  const { plan, expiresAt } = useStored((state) => state.entitlement.cached) ?? {};
  const checkout = useCheckout();
  useEntitlementCheck(useIsFocused());

  return (
    <Card testID="subscription" style={styles.card}>
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="heading">
            {t(`plan.${tier}`)}
          </Text>
          {tier === 'pro' && <Badge tone="pro" label={t('plan.active')} />}
        </View>
        <Text variant="caption" tone="muted">
          {tier === 'pro' && plan && expiresAt
            ? t(`plan.${plan}`, { date: format(fromUnixTime(expiresAt), 'd MMM yyyy') })
            : t('plan.freeDetail')}
        </Text>
      </View>
      {checkout.outcome && <OutcomeBanner outcome={checkout.outcome} />}
      <View style={styles.buttons}>
        {tier === 'free' && (
          <Button
            label={t('plan.upgrade')}
            onPress={() => navigation.navigate('Paywall')}
            style={styles.button}
          />
        )}
        <Button
          kind="outline"
          label={t('paywall:restore')}
          busy={checkout.running !== null}
          onPress={() => checkout.start('restore')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  words: { gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minHeight: 48 },
});
