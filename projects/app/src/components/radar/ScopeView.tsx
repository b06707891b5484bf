import { KM_PER_NM, RADAR_RINGS_NM, type LatLon } from '@oddtrack/shared';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSize } from '../../hooks/useSize';
import { useWording } from '../../hooks/useWording';
import { within, type Contact } from '../../lib/contacts';
import { scopeFace } from '../../lib/scopeFace';
import { plotContacts } from '../../lib/scopePlots';
import { GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { AltitudeLegend } from '../map/AltitudeLegend';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';
import { NearestContacts } from './NearestContacts';
import { Scope } from './Scope';

interface Props {
  centre: LatLon;
  contacts: Contact[];
  rangeNm: number;
  onRangeChange: (rangeNm: number) => void;
  footer: ReactNode;
}

export function ScopeView({ centre, contacts, rangeNm, onRangeChange, footer }: Props) {
  const { t } = useTranslation('radar');
  const styles = useStyles();
  const wording = useWording();
  const [{ width: size }, onLayout] = useSize();
  const face = useMemo(() => (size > 0 ? scopeFace(size, rangeNm) : null), [size, rangeNm]);
  const plots = useMemo(
    () => (face ? plotContacts(contacts, face, wording.level) : []),
    [contacts, face, wording],
  );
  const unlabelled = plots.filter(({ label }) => label === null).length;
  const inWords = (nm: number) => wording.range(nm * KM_PER_NM);
  const count = within(rangeNm, contacts).length;
  const summary = t('count', { count, range: inWords(rangeNm) });

  return (
    <ScrollView>
      <View onLayout={onLayout} style={styles.square}>
        {face && <Scope label={t('scope', { summary })} centre={centre} face={face} plots={plots} />}
      </View>
      <View style={styles.below}>
        <View style={styles.key}>
          <View style={styles.summary}>
            <Text variant="label">{t('onScope', { count })}</Text>
            {unlabelled > 0 && (
              <Text variant="caption" tone="muted">
                {t('unlabelled', { count: unlabelled })}
              </Text>
            )}
          </View>
          <AltitudeLegend />
        </View>
        <Segmented
          label={t('range')}
          options={RADAR_RINGS_NM.map((nm) => ({ value: nm, label: inWords(nm) }))}
          value={rangeNm}
          onChange={onRangeChange}
        />
        <NearestContacts contacts={contacts} />
        {footer}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  square: {
    width: '100%',
    maxWidth: 560,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  below: { gap: 14, padding: GUTTER, paddingTop: 12 },
  key: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  summary: { flexGrow: 1, flexBasis: 120, minHeight: 38, justifyContent: 'center' },
}));
