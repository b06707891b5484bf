import { StackActions, useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import type { LinkRefusal } from '../../lib/linkRefusal';
import { Awaiting } from '../connection/Awaiting';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { SectionScroll } from '../ui/SectionScroll';

const ICONS = { pro: Lock, expired: CalendarX, withdrawn: CircleOff, unknown: Link2Off };

interface Props {
  refusal: LinkRefusal | null;
  /** A flight that can be shown although its event cannot. */
  openableFlightId?: string;
  unreachable: boolean;
}

/** Stands in for Flight detail while there is nothing to show, and says why. */
export function NoFlight({ refusal, openableFlightId: flightId, unreachable }: Props) {
  const { t } = useTranslation('flight');
  const navigation = useNavigation();

  return (
    <Screen kind="pushed" title={t('title')}>
      <SectionScroll>
        {refusal ? (
          <Notice
            icon={ICONS[refusal]}
            title={t(`refused.${refusal}.title`)}
            body={t(`refused.${refusal}.body`)}
          >
            {refusal === 'pro' && (
              <Button label={t('refused.seePro')} onPress={() => navigation.navigate('Paywall')} />
            )}
            {flightId !== undefined && (
              <Button
                kind={refusal === 'pro' ? 'outline' : 'main'}
                label={t('refused.openFlight')}
                onPress={() => navigation.dispatch(StackActions.replace('Flight', { flightId }))}
              />
            )}
            <Button
              kind="outline"
              label={t('refused.toFeed')}
              onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Feed' }))}
            />
          </Notice>
        ) : (
          <Awaiting unreachable={unreachable} />
        )}
      </SectionScroll>
    </Screen>
  );
}
