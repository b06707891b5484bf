import type { TrackPoint } from '@oddtrack/shared';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlayheadS } from '../../hooks/usePlayback';
import { useWording } from '../../hooks/useWording';
import { momentAt } from '../../lib/replay/moment';
import type { Playback } from '../../lib/replay/playback';
import { altitudeColor } from '../../theme/altitudeBands';
import { useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';

/** Between two reports, finer figures would claim more than a transponder sends. */
const STEP = { altFt: 25, vsFpm: 10 };

const roundTo = (step: number, value: number) => Math.round(value / step) * step;

/** The figures at the playhead. Their labels are also the graph's key. */
export function Readouts({ track, playback }: { track: TrackPoint[]; playback: Playback }) {
  const { t } = useTranslation('flight');
  const colors = useColors();
  const wording = useWording();
  const { altFt, gsKt, vsFpm, onGround } = momentAt(track, usePlayheadS(playback));

  function signedRate(fpm: number): string {
    const size = roundTo(STEP.vsFpm, Math.abs(fpm));
    const rate = wording.verticalRate(size);
    return size === 0 ? rate : t(fpm > 0 ? 'readout.climbing' : 'readout.descending', { rate });
  }

  return (
    <View style={styles.row}>
      <Readout
        testID="readout-altitude"
        label={t('readout.altitude')}
        value={
          onGround
            ? t('readout.onGround')
            : altFt === null
              ? null
              : wording.altitude(roundTo(STEP.altFt, altFt))
        }
        keyColor={altitudeColor(colors, onGround ? (altFt ?? 0) : altFt)}
        shape="area"
      />
      <Readout
        testID="readout-speed"
        label={t('readout.speed')}
        value={gsKt === null ? null : wording.speed(gsKt)}
        keyColor={colors.accent}
        shape="line"
        wide
      />
      <Readout
        testID="readout-vertical-rate"
        label={t('readout.verticalRate')}
        value={vsFpm === null ? null : signedRate(vsFpm)}
        keyColor={colors.muted}
        shape="area"
        wide
      />
    </View>
  );
}

interface ReadoutProps {
  testID: string;
  label: string;
  value: string | null;
  keyColor: string;
  shape: 'area' | 'line';
  wide?: boolean;
}

const Readout = memo(function Readout({ testID, label, value, keyColor, shape, wide }: ReadoutProps) {
  const { t } = useTranslation('flight');
  return (
    <View accessible style={wide ? styles.wide : styles.readout}>
      <View style={styles.label}>
        <View style={[styles[shape], { backgroundColor: keyColor }]} />
        <Text variant="badge" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </View>
      <Text
        testID={testID}
        variant="headline"
        tone={value === null ? 'muted' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {value ?? t('readout.missing')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  readout: { flex: 1 },
  wide: { flex: 1.15 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  area: { width: 8, height: 8, borderRadius: 2 },
  line: { width: 9, height: 2, borderRadius: 1 },
});
