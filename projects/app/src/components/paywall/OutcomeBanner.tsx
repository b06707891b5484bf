import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { grantsPro } from '../../services/billing/outcomes';
import type { BillingOutcome } from '../../services/billing/types';
import { Banner } from '../ui/Banner';

export function OutcomeBanner({ outcome }: { outcome: BillingOutcome }) {
  const { t } = useTranslation('paywall');
  if (outcome === 'cancelled') return null;
  const message = t(`outcome.${outcome}`);
  if (grantsPro(outcome)) return <Banner icon={CircleCheck} tone="live" message={message} />;
  return (
    <Banner
      icon={Info}
      tone={outcome === 'failed' || outcome === 'refused' ? 'danger' : 'warning'}
      message={message}
    />
  );
}
