import LocateOff from 'lucide-react-native/icons/locate-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import type { Whereabouts } from '../../services/location';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionScroll } from '../ui/SectionScroll';

interface Props {
  reason: Exclude<Whereabouts['status'], 'found'>;
  onUseLocation: () => void;
  onPickAirport: () => void;
}

/** Stands in for the radar while it has no centre. */
export function CentrePrompt({ reason, onUseLocation, onPickAirport }: Props) {
  const { t } = useTranslation('radar');
  const mayAsk = reason === 'not_asked';
  return (
    <SectionScroll>
      <Notice
        icon={mayAsk ? Radar : LocateOff}
        title={t(`prompt.${reason}.title`)}
        body={t(`prompt.${reason}.body`)}
      >
        {mayAsk && <Button label={t('prompt.useLocation')} onPress={onUseLocation} />}
        <Button kind={mayAsk ? 'outline' : 'main'} label={t('prompt.pickAirport')} onPress={onPickAirport} />
      </Notice>
    </SectionScroll>
  );
}
