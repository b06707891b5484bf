import type { Plan } from '@oddtrack/shared';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Benefits } from '../components/paywall/Benefits';
import { OutcomeBanner } from '../components/paywall/OutcomeBanner';
import { PlanChoice } from '../components/paywall/PlanChoice';
import { UnfoldingTrack } from '../components/paywall/UnfoldingTrack';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { Spinner } from '../components/ui/Spinner';
import { Text } from '../components/ui/Text';
import { useCheckout, usePlans } from '../hooks/queries/useBilling';
import { useTier } from '../hooks/useTier';
import type { StackScreenProps } from '../navigation/types';
import { GUTTER } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';

export function ProOfferScreen({ navigation }: StackScreenProps<'Paywall'>) {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasPro = useTier() === 'pro';
  const plans = usePlans();
  const close = () => navigation.goBack();
  const checkout = useCheckout(close);
  const [plan, setPlan] = useState<Plan>('monthly');

  const price = plans.data?.find((offer) => offer.plan === plan)?.price;
  const outcome = price === null ? 'unavailable' : checkout.outcome;
  const buyLabel = price ? t('subscribeFor', { price, period: t(`plan.${plan}.period`) }) : t('subscribe');

  return (
    <View testID="paywall" style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {/* The picture gives way first, so this scrolls only under very large text. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <UnfoldingTrack />
        <View>
          <Text variant="label" tone="pro">
            {t('brand')}
          </Text>
          <Text role="heading" variant="title">
            {t('headline')}
          </Text>
        </View>
        <Benefits />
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
              label={hasPro ? t('subscribed') : buyLabel}
              busy={checkout.running === plan}
              disabled={hasPro || !price || checkout.running !== null}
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
                disabled={checkout.running !== null}
                onPress={() => checkout.start('restore')}
              />
            </View>
          )}
        </View>
      </ScrollView>
      <IconButton
        icon={X}
        label={t('common:close')}
        onPress={close}
        style={[styles.close, { marginTop: insets.top }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: 18, padding: GUTTER, paddingBottom: 10 },
  checkout: { gap: 12 },
  terms: { textAlign: 'center' },
  close: { position: 'absolute', top: 10, right: GUTTER },
}));
