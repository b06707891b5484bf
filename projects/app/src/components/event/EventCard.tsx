import type { FlightEvent, Highlight, RuleId } from '@oddtrack/shared';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenEvent } from '../../hooks/useOpenEvent';
import { useWording } from '../../hooks/useWording';
import { listingTime } from '../../lib/cardStory';
import { identityLine } from '../../lib/flightNames';
import type { Tone } from '../../theme/colors';
import { FONT } from '../../theme/typography';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { EventBadges } from './EventBadges';
import { FamilyIcon } from './FamilyIcon';
import { TimeAgo } from './TimeAgo';

/** Their headlines already say where the flight ended. */
const LANDING_RULES: RuleId[] = ['diversion', 'return_to_origin', 'widebody_short_hop'];

interface Props {
  event: FlightEvent;
  /** The data is saved or delayed, so the card cannot claim that the flight is still in the air. */
  outdated?: boolean;
  /** Why the card is among the Highlights. */
  reason?: Highlight['reason'];
}

export const EventCard = memo(function EventCard({ event, outdated = false, reason }: Props) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const wording = useWording();
  const openEvent = useOpenEvent();
  const { flight, otherRuleIds } = event;
  const tellsOfLanding = flight?.status === 'landed' && LANDING_RULES.includes(event.ruleId);
  const outcome = flight && !tellsOfLanding && wording.outcome(flight, event.eventTime);
  const others =
    otherRuleIds.length > 0 && t('card.also', { rules: otherRuleIds.map(wording.ruleName).join(', ') });

  return (
    <Card
      testID={event.state === 'confirmed' ? 'event-card' : 'provisional-card'}
      onPress={() => openEvent(event)}
      style={styles.card}
    >
      <View style={styles.topLine}>
        <FamilyIcon family={event.family} size={28} />
        <View style={styles.fill}>
          <EventBadges event={event} live={flight?.status === 'airborne' && !outdated} />
        </View>
        <TimeAgo epochS={listingTime(event)} />
      </View>
      <Text variant="headline">{keepUnitsWithFigures(wording.headline(event))}</Text>
      <ContextLine text={wording.contextLine(event)} />
      <Text variant="caption" style={styles.identity}>
        {flight ? identityLine(flight) : t('card.airportActivity', { icao: event.airportIcao })}
      </Text>
      {(reason || outcome || others) && (
        <View style={styles.story}>
          {reason && (
            <StoryLine icon={Award} tone="accent" text={wording.highlightReason({ event, reason })} />
          )}
          {others && <StoryLine icon={ListPlus} text={others} />}
          {outcome && (
            <StoryLine icon={flight.status === 'landed' ? PlaneLanding : RadioTower} text={outcome} />
          )}
        </View>
      )}
    </Card>
  );
});

function keepUnitsWithFigures(text: string): string {
  return text.replace(/(\d) (?=(ft|m|kt|km|min|h|s)\b)/g, '$1\u00a0');
}

/** Wraps between its parts, so that "A330-300" is never split over two lines. */
function ContextLine({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.context}>
      {text.match(/[^·]+(· )?/g)?.map((part, index) => (
        <Text key={index} variant="caption" tone="muted">
          {part}
        </Text>
      ))}
    </View>
  );
}

function StoryLine({ icon: Icon, text, tone = 'muted' }: { icon: LucideIcon; text: string; tone?: Tone }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.storyLine}>
      <View style={styles.storyIcon}>
        <Icon size={15} color={colors[tone]} />
      </View>
      <Text variant="caption" tone={tone} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1, gap: 3, paddingVertical: 13 },
  topLine: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: 5 },
  fill: { flex: 1 },
  context: { flexDirection: 'row', flexWrap: 'wrap' },
  identity: { fontFamily: FONT.semiBold, letterSpacing: 0.2 },
  story: { gap: 5, marginTop: 7, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
  storyLine: { flexDirection: 'row', gap: 8 },
  storyIcon: { height: 18, justifyContent: 'center' },
}));
