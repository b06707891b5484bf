import type { FlightEvent, Highlight } from '@oddtrack/shared';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import ListPlus from 'lucide-react-native/icons/list-plus';
import PlaneLanding from 'lucide-react-native/icons/plane-landing';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFromClock } from '../../hooks/useFromClock';
import { useWording } from '../../hooks/useWording';
import { delayFitsAge, outcomeLine } from '../../lib/cardStory';
import type { Tone } from '../../theme/colors';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';

/** The foot of a card: why it is a highlight, the flight's other events, and how the flight ended. */
export function CardStory({ event, reason }: { event: FlightEvent; reason?: Highlight['reason'] }) {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  const wording = useWording();
  const withDelay = useFromClock((nowS) => delayFitsAge(event, nowS));
  const outcome = outcomeLine(event, withDelay, wording);
  const rules = event.otherRuleIds
    .map((ruleId) => {
      const name = wording.ruleName(ruleId);
      return ruleId === event.ruleId ? t('card.another', { rule: name.toLowerCase() }) : name;
    })
    .join(', ');
  if (!reason && outcome === null && rules === '') return null;

  return (
    <View style={styles.story}>
      {reason && <StoryLine icon={Award} tone="accent" text={wording.highlightReason({ event, reason })} />}
      {rules !== '' && <StoryLine icon={ListPlus} text={t('card.also', { rules })} />}
      {outcome !== null && (
        <StoryLine icon={event.flight?.status === 'landed' ? PlaneLanding : RadioTower} text={outcome} />
      )}
    </View>
  );
}

function StoryLine({ icon: Icon, text, tone = 'muted' }: { icon: LucideIcon; text: string; tone?: Tone }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon size={15} color={colors[tone]} />
      </View>
      <Text variant="caption" tone={tone} style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  story: { gap: 5, marginTop: 7, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
  line: { flexDirection: 'row', gap: 8 },
  icon: { height: 18, justifyContent: 'center' },
  words: { flex: 1 },
}));
