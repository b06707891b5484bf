import type { Plan } from '@oddtrack/shared';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCheckout, usePlans } from '../../hooks/queries/useBilling';
import { useTier } from '../../hooks/useTier';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { OutcomeBanner } from './OutcomeBanner';
import { PlanChoice } from './PlanChoice';

/** The plans, the way to buy or restore one, and what came of it. */
export function Checkout({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['paywall', 'common']);
  const hasPro = useTier() === 'pro';
  const plans = usePlans();
  const checkout = useCheckout(onDone);
  const [plan, setPlan] = useState<Plan>('monthly');
  const price = plans.data?.find((offer) => offer.plan === plan)?.price;
  const outcome = price === null ? 'unavailable' : checkout.outcome;
  const isBusy = checkout.running !== null;

  if (hasPro && !isBusy) {
    return (
      <View style={styles.checkout}>
        <OutcomeBanner outcome="purchased" />
        <Button label={t('continue')} onPress={onDone} />
      </View>
    );
  }
  return (
    <View style={styles.checkout}>
      {plans.data && <PlanChoice offers={plans.data} chosen={plan} onChoose={setPlan} />}
      {plans.isPending && <Spinner />}
      {outcome && <OutcomeBanner outcome={outcome} />}
      {plans.isLoadingError ? (
        <>
          <Banner icon={WifiOff} message={t('plansFailed')} />
          <Button label={t('common:retry')} onPress={() => void plans.refetch()} />
        </>
      ) : (
        <Button
          label={price ? t('subscribeFor', { price, period: t(`plan.${plan}.period`) }) : t('subscribe')}
          busy={checkout.running === plan}
          disabled={!price || isBusy || outcome === 'unconfirmed'}
          onPress={() => checkout.start(plan)}
        />
      )}
      {price !== null && (
        <View>
          <Text variant="caption" tone="muted" style={styles.terms}>
            {t('terms')}
          </Text>
          <Button
            kind="plain"
            label={t('restore')}
            busy={checkout.running === 'restore'}
            disabled={isBusy}
            onPress={() => checkout.start('restore')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ checkout: { gap: 12 }, terms: { textAlign: 'center' } });
