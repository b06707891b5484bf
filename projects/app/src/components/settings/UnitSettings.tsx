import { unitsSchema, type Units } from '@oddtrack/shared';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Gauge from 'lucide-react-native/icons/gauge';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useStored } from '../../store';
import { settingsChanged } from '../../store/settings';
import { Row, RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { Segmented } from '../ui/Segmented';

export function UnitSettings() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const units = useStored((state) => state.settings.units);

  const choiceOf = (quantity: keyof Units) => (
    <Segmented
      label={t(`units.${quantity}`)}
      options={unitsSchema.shape[quantity].options.map((value) => ({ value, label: t(`units.${value}`) }))}
      value={units[quantity]}
      onChange={(unit) => dispatch(settingsChanged({ units: { ...units, [quantity]: unit } }))}
      style={styles.choice}
    />
  );

  return (
    <Section title={t('units.title')}>
      <RowGroup>
        <Row icon={ArrowUpFromLine} title={t('units.altitude')} trailing={choiceOf('altitude')} />
        <Row icon={Gauge} title={t('units.speed')} trailing={choiceOf('speed')} />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { width: 136 } });
