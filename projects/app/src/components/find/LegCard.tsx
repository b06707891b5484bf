import type { Flight } from '@oddtrack/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useWording } from '../../hooks/useWording';
import { calendarDay } from '../../lib/clockTime';
import { identityLine, typeOf } from '../../lib/flightNames';
import { endOfLeg, legDurationS, startOfLeg } from '../../lib/legEnds';
import { GUTTER } from '../../theme/metrics';
import { themedStyles, useColors } from '../../theme/useTheme';
import { AircraftSilhouette } from '../aircraft/AircraftSilhouette';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { DottedLine } from '../ui/DottedLine';
import { Text } from '../ui/Text';
import { LegEndColumn } from './LegEndColumn';

const NOTCH = 16;

/** One leg, laid out as a boarding pass. `outdated` withholds the claim that it is live. */
export function LegCard({ flight, outdated }: { flight: Flight; outdated: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const wording = useWording();
  const navigation = useNavigation();
  const { aircraft, flightNumber, firstSeen } = flight;
  const durationS = legDurationS(flight);
  const [name, ...details] = [
    [flightNumber, aircraft.operator].filter(Boolean).join(' · '),
    identityLine(flight),
    typeOf(aircraft),
  ].filter(Boolean);

  return (
    <Card
      testID="leg"
      onPress={() => navigation.navigate('Flight', { flightId: flight.id })}
      style={styles.card}
    >
      <View style={styles.route}>
        <LegEndColumn end={startOfLeg(flight)} side="left" />
        <View style={styles.between}>
          <View style={styles.heading}>
            <AircraftSilhouette silhouette={aircraft.silhouette} size={32} color={colors.accent} />
          </View>
          {flight.status === 'airborne' && !outdated && <Badge tone="live" label={t('badge.live')} />}
          {durationS !== null && (
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
              {wording.duration(durationS)}
            </Text>
          )}
        </View>
        <LegEndColumn end={endOfLeg(flight)} side="right" />
      </View>
      <Perforation />
      <View style={styles.stub}>
        <View style={styles.nameLine}>
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {calendarDay(firstSeen)}
          </Text>
        </View>
        {details.length > 0 && <DottedLine text={details.join(' · ')} />}
      </View>
    </Card>
  );
}

function Perforation() {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <View style={styles.name}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.border}
            strokeWidth={1.5}
            strokeDasharray="5 5"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0 },
  route: { flexDirection: 'row', gap: 4, paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 4 },
  between: { alignItems: 'center', gap: 2, paddingTop: 2 },
  heading: { transform: [{ rotate: '90deg' }] },
  // It reaches over the card's border, so that each notch cuts through it.
  perforation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: -1,
    overflow: 'hidden',
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    marginHorizontal: -NOTCH / 2,
    borderRadius: NOTCH / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.ground,
  },
  stub: { gap: 1, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: 12 },
  nameLine: { flexDirection: 'row', gap: 8 },
  name: { flex: 1 },
}));
