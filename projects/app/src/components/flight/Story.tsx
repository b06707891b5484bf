import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Replay } from '../../hooks/useReplay';
import { calendarDay, clockTime } from '../../lib/clockTime';
import type { Chapter } from '../../lib/replay/chapters';
import { tint } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Section';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { chapterLook } from './chapterLook';

export function Story({ replay, onJump }: { replay: Replay; onJump: (chapter: Chapter) => void }) {
  const { t } = useTranslation(['flight', 'common']);
  const styles = useStyles();
  const colors = useColors();
  const { flight, chapters } = replay;
  const day = calendarDay(flight.firstSeen);

  return (
    <Section title={t('story.title')} note={t('story.day', { day })}>
      <View>
        {chapters.map((chapter, index) => {
          const { id, kind, title, timeS, event } = chapter;
          const { icon: Icon, color } = chapterLook(chapter, colors);
          const isShown = id === replay.event?.id;
          return (
            <Tappable key={id} testID="chapter" haptic onPress={() => onJump(chapter)} style={styles.chapter}>
              <View style={styles.thread}>
                <View style={[styles.strand, index > 0 && styles.drawn]} />
                <View style={[styles.disc, { backgroundColor: isShown ? color : tint(color) }]}>
                  <Icon size={16} color={isShown ? colors.card : color} />
                </View>
                <View style={[styles.strand, index < chapters.length - 1 && styles.drawn]} />
              </View>
              <View style={styles.words}>
                <Text variant="item" style={styles.title}>
                  {title}
                </Text>
                {event?.state === 'provisional' && (
                  <Badge tone="warning" label={t('common:badge.provisional')} />
                )}
                {event && event.routineReason !== null && <Badge label={t('common:badge.routine')} />}
                {kind === 'landed' && flight.landingInferred && <Badge label={t('story.inferred')} />}
              </View>
              <Text variant="caption" tone="muted">
                {clockTime(timeS)}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  chapter: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48 },
  thread: { alignSelf: 'stretch', alignItems: 'center' },
  strand: { flex: 1, width: 2 },
  drawn: { backgroundColor: colors.border },
  disc: { width: 32, height: 32, borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 2,
    paddingVertical: 6,
  },
  title: { flexShrink: 1 },
}));
