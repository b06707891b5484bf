import type { AirportActivity } from '@oddtrack/shared';
import { countryName } from '@oddtrack/shared/reference/countries';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AirportClock } from '../../lib/airportClock';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { DayChart } from './DayChart';
import { EpisodeHeading } from './EpisodeHeading';
import { LastHour } from './LastHour';
import { TracksMap } from './TracksMap';

interface Props {
  activity: AirportActivity;
  clock: AirportClock;
  episodeWanted: boolean;
}

/** All that stands above the list. The one map belongs to the episode where there is one, and else to the last hour. */
export function ActivityOverview({ activity, clock, episodeWanted }: Props) {
  const { t } = useTranslation('airport');
  const { airport, episode, tracks } = activity;
  const { events } = episode ?? activity;
  const map = tracks.length > 0 && <TracksMap airport={airport} events={events} tracks={tracks} />;

  return (
    <View style={styles.overview}>
      <View>
        <Text role="heading" variant="title">
          {airport.shortName}
        </Text>
        <Text variant="caption" tone="muted">
          {[airport.iata, airport.icao, countryName(airport.countryCode)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {episodeWanted && !episode && <Banner icon={CalendarClock} tone="muted" message={t('episode.gone')} />}
      {episode && (
        <View style={styles.part}>
          <EpisodeHeading cluster={episode.event} clock={clock} />
          {map}
        </View>
      )}
      <View style={styles.part}>
        <LastHour lastHour={activity.lastHour} usual={activity.usual} />
        {events.length === 0 && (
          <Text variant="caption" tone="muted">
            {t('lastHour.none')}
          </Text>
        )}
        {!episode && map}
      </View>
      <DayChart hours={activity.hours} clock={clock} />
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 22 }, part: { gap: 10 } });
