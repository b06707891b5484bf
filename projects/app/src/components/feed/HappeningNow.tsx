import type { EventFilter } from '@oddtrack/shared';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useHappening } from '../../hooks/queries/useHappening';
import { useIsUnreachable } from '../../hooks/queries/useIsUnreachable';
import { useSize } from '../../hooks/useSize';
import { GUTTER } from '../../theme/metrics';
import { EventCard } from '../event/EventCard';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

const GAP = 10;
/** How much narrower a card is when others follow it, so that the next one shows. */
const PEEK = 24;

/** Provisional events in one row, so that however many there are, the feed below keeps its place. */
export function HappeningNow({ filter, inView }: { filter: EventFilter | null; inView: boolean }) {
  const { t } = useTranslation(['feed', 'common']);
  const query = useHappening(filter, inView);
  const unreachable = useIsUnreachable(query);
  const events = unreachable ? [] : query.data?.events;
  const [row, onLayout] = useSize({ width: useSafeAreaFrame().width - 2 * GUTTER, height: 0 });
  const width = row.width - (events?.length === 1 ? 0 : PEEK);

  return (
    <View testID="happening-now" onLayout={onLayout} style={styles.block}>
      <Section title={t('happening.title')} accessory={<Badge tone="pro" label={t('common:badge.pro')} />}>
        {events?.length ? (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            snapToInterval={width + GAP}
            decelerationRate="fast"
            style={styles.fullWidth}
            contentContainerStyle={styles.row}
          >
            {events.map((event) => (
              <View key={event.id} style={{ width }}>
                <EventCard event={event} />
              </View>
            ))}
          </ScrollView>
        ) : (
          <Card style={styles.vacant}>
            {events ? (
              <Text variant="caption" tone="muted">
                {t(unreachable ? 'happening.paused' : 'happening.none')}
              </Text>
            ) : (
              <Spinner size="small" />
            )}
          </Card>
        )}
      </Section>
      <Text role="heading" variant="headline">
        {t('happening.confirmed')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 18, paddingTop: 4, paddingBottom: GAP },
  fullWidth: { marginHorizontal: -GUTTER },
  row: { gap: GAP, paddingHorizontal: GUTTER },
  vacant: { minHeight: 64, paddingVertical: 8, justifyContent: 'center', borderStyle: 'dashed' },
});
