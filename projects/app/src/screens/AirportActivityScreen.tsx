import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActivityList } from '../components/airport/ActivityList';
import { OfflineBanner } from '../components/connection/OfflineBanner';
import { StaleBanner } from '../components/connection/StaleBanner';
import { UnreachableNotice } from '../components/connection/UnreachableNotice';
import { IconButton } from '../components/ui/IconButton';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { Spinner } from '../components/ui/Spinner';
import { useAirportActivity } from '../hooks/queries/useAirportActivity';
import { useIsUnreachable } from '../hooks/queries/useIsUnreachable';
import type { StackScreenProps } from '../navigation/types';
import { isFinalRefusal } from '../services/api/queryClient';
import { savedAirportSchema, settingsChanged } from '../store/settings';
import { GUTTER } from '../theme/metrics';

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
        {isFinalRefusal(query.error) ? (
          <Notice icon={MapPinOff} title={t('unknown.title')} body={t('unknown.body')} />
        ) : unreachable ? (
          <UnreachableNotice onRetry={() => void query.refetch()} />
        ) : (
          <Spinner />
        )}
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
      {unreachable ? (
        <OfflineBanner paused style={styles.banner} />
      ) : (
        <StaleBanner freshness={activity.freshness} style={styles.banner} />
      )}
      <ActivityList activity={activity} episodeWanted={eventId !== undefined} outdated={outdated} />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: 10 } });
