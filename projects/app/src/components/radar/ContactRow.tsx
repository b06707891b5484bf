import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../hooks/useWording';
import type { Contact } from '../../lib/contacts';
import { altitudeColor } from '../../theme/altitudeBands';
import { useColors } from '../../theme/useTheme';
import { AircraftSilhouette } from '../aircraft/AircraftSilhouette';
import { Badge } from '../ui/Badge';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

/** Level flight reads up to this much either way. */
const LEVEL_FPM = 300;

export const ContactRow = memo(function ContactRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation('radar');
  const colors = useColors();
  const wording = useWording();
  const navigation = useNavigation();
  const { flightId, name, registration, altFt, gsKt, vsFpm } = contact;
  const compass = t('compass', { returnObjects: true });
  const ownName = registration?.replaceAll('-', '') === name.replaceAll('-', '');

  return (
    <Tappable testID="contact" onPress={() => navigation.navigate('Flight', { flightId })} style={styles.row}>
      <View style={{ transform: [{ rotate: `${contact.noseDeg ?? 0}deg` }] }}>
        <AircraftSilhouette silhouette={contact.silhouette} size={34} color={altitudeColor(colors, altFt)} />
      </View>
      <View style={styles.words}>
        <View style={styles.line}>
          <Text testID="contact-name" variant="item">
            {name}
          </Text>
          {contact.emergency && <Badge tone="danger" label={t('squawk', { code: contact.squawk })} />}
          <Text variant="caption" tone="muted">
            {[contact.typeCode, !ownName && registration].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.line}>
          {altFt !== null && (
            <View style={styles.altitude}>
              <Text variant="caption">{wording.altitude(altFt)}</Text>
              {vsFpm !== null && Math.abs(vsFpm) > LEVEL_FPM && <Trend climbing={vsFpm > 0} />}
            </View>
          )}
          {gsKt !== null && (
            <Text variant="caption" tone="muted">
              {wording.speed(gsKt)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.where}>
        <Text testID="contact-distance" variant="item">
          {wording.range(contact.distanceKm)}
        </Text>
        <Text variant="caption" tone="muted">
          {compass[Math.round((contact.bearingDeg / 360) * compass.length) % compass.length]}
        </Text>
      </View>
    </Tappable>
  );
});

function Trend({ climbing }: { climbing: boolean }) {
  const { t } = useTranslation('radar');
  const Arrow = climbing ? ArrowUp : ArrowDown;
  return (
    <View role="img" aria-label={t(climbing ? 'climbing' : 'descending')}>
      <Arrow size={13} strokeWidth={2.5} color={useColors().text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  words: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  altitude: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  where: { alignItems: 'flex-end', gap: 1 },
});
