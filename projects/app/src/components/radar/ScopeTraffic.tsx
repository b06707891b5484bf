import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LABEL_PADDING, LABEL_TYPE, type Plot } from '../../lib/scopePlots';
import { FONT } from '../../theme/typography';
import { themedStyles, useColors } from '../../theme/useTheme';
import { ScopeBlip } from './ScopeBlip';
import { strokesPath } from './strokesPath';

/** Every blip, with its label and the leader between them. */
export const ScopeTraffic = memo(function ScopeTraffic({ plots, size }: { plots: Plot[]; size: number }) {
  const colors = useColors();
  // A steady order spares the views from being moved about as distances change.
  const steady = [...plots].sort((a, b) => (a.contact.flightId < b.contact.flightId ? -1 : 1));
  const leaders = strokesPath(plots.flatMap(({ label }) => (label ? [label.leader] : [])));
  return (
    <>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={leaders} stroke={colors.muted} strokeWidth={0.75} />
      </Svg>
      {steady.map((plot) => (
        <ScopeBlip key={plot.contact.flightId} plot={plot} />
      ))}
      {steady.map((plot) => (
        <BlipLabel key={plot.contact.flightId} plot={plot} />
      ))}
    </>
  );
});

/** Its size is fixed, since it was placed to fit. The list carries the same words at any text size. */
function BlipLabel({ plot: { x, contact, reading, label } }: { plot: Plot }) {
  const styles = useStyles();
  if (!label) return null;
  const { emergency, name } = contact;
  const { width, height } = label;
  const place = { left: label.x - width / 2, top: label.y - height / 2, width, height };
  const side =
    emergency || Math.abs(label.x - x) < width / 2 ? styles.centred : label.x < x && styles.leftOfBlip;
  return (
    <View testID="blip-label" style={[styles.label, emergency && styles.emergency, place]}>
      <Text allowFontScaling={false} style={[styles.name, side, emergency && styles.onEmergency]}>
        {name}
        {reading !== '' && <Text style={!emergency && styles.reading}>{`\n${reading}`}</Text>}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  label: {
    position: 'absolute',
    padding: LABEL_PADDING.plain,
    borderRadius: 3,
    backgroundColor: `${colors.card}B3`,
  },
  emergency: { zIndex: 1, padding: LABEL_PADDING.emergency, borderRadius: 6, backgroundColor: colors.danger },
  name: { ...LABEL_TYPE, fontFamily: FONT.bold, color: colors.text, includeFontPadding: false },
  reading: { fontFamily: FONT.medium, color: colors.muted },
  onEmergency: { color: colors.onAccent },
  centred: { textAlign: 'center' },
  leftOfBlip: { textAlign: 'right' },
}));
