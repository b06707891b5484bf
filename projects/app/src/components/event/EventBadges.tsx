import type { FlightEvent } from '@oddtrack/shared';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import { FONT } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';

/** The event's family, and whatever qualifies it. */
export function EventBadges({
  event,
  live,
  children,
}: PropsWithChildren<{ event: FlightEvent; live: boolean }>) {
  const { t } = useTranslation();
  const wording = useWording();
  const colors = useColors();
  return (
    <View style={styles.badges}>
      <Text testID="event-family" variant="caption" color={colors.family[event.family]} style={styles.family}>
        {wording.familyName(event.family)}
      </Text>
      {event.state === 'provisional' ? (
        <Badge tone="warning" label={t('badge.provisional')} />
      ) : (
        live && <Badge tone="live" label={t('badge.live')} />
      )}
      {event.routineReason !== null && <Badge label={t('badge.routine')} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 8,
    rowGap: 2,
    minHeight: 21,
  },
  family: { fontFamily: FONT.bold },
});
