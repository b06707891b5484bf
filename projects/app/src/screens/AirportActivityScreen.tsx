import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { ActivityList } from '../components/airport/ActivityList';
import { Awaiting } from '../components/connection/Awaiting';
import { ConnectionBanner } from '../components/connection/ConnectionBanner';
import { IconButton } from '../components/ui/IconButton';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { SectionScroll } from '../components/ui/SectionScroll';
import { useAirportActivity } from '../hooks/queries/useAirportActivity';
import { useIsUnreachable } from '../hooks/queries/useIsUnreachable';
import { refusalOf } from '../lib/linkRefusal';
import type { StackScreenProps } from '../navigation/types';
import { savedAirportSchema, settingsChanged } from '../store/settings';

export function AirportActivityScreen({ route, navigation }: StackScreenProps<'AirportActivity'>) {
  const { icao, eventId } = route.params;
  const { t } = useTranslation('airport');
  const dispatch = useDispatch();
  const query = useAirportActivity(icao, eventId);
  const unreachable = useIsUnreachable(query);
  const activity = query.data;

  if (!activity) {
    return (
      <Screen kind="pushed" title={t('title')}>
        <SectionScroll>
          {refusalOf(query.error) === 'unknown' ? (
            <Notice icon={MapPinOff} title={t('unknown.title')} body={t('unknown.body')} />
          ) : (
            <Awaiting unreachable={unreachable} />
          )}
        </SectionScroll>
      </Screen>
    );
  }

  const showOnRadar = () => {
    dispatch(settingsChanged({ radarAirport: savedAirportSchema.parse(activity.airport) }));
    navigation.popTo('Tabs', { screen: 'Radar' });
  };
  const outdated = unreachable || activity.freshness.stale;

  return (
    <Screen
      kind="pushed"
      title={t('title')}
      actions={<IconButton icon={Radar} label={t('radar')} onPress={showOnRadar} />}
    >
      <ConnectionBanner pinned live unreachable={unreachable} freshness={activity.freshness} />
      <ActivityList activity={activity} episodeWanted={eventId !== undefined} outdated={outdated} />
    </Screen>
  );
}
