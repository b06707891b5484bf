import { RADAR_RANGE_NM } from '@oddtrack/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AirportPicker } from '../components/airport/AirportPicker';
import { CentreChoice } from '../components/radar/CentreChoice';
import { CentrePrompt } from '../components/radar/CentrePrompt';
import { LiveRadar, RADAR_VIEWS, type RadarView } from '../components/radar/LiveRadar';
import { Screen } from '../components/ui/Screen';
import { Segmented } from '../components/ui/Segmented';
import { Spinner } from '../components/ui/Spinner';
import { useRadarCentre } from '../hooks/useRadarCentre';

export function RadarScreen() {
  const { t } = useTranslation(['radar', 'common']);
  const { airport, centre, lacking, centreOn } = useRadarCentre();
  const [view, setView] = useState<RadarView>('scope');
  const [rangeNm, setRangeNm] = useState<number>(RADAR_RANGE_NM);
  const [picking, setPicking] = useState(false);
  const choices = { onUseLocation: () => centreOn(null), onPickAirport: () => setPicking(true) };

  return (
    <Screen
      title={t('common:tabs.Radar')}
      actions={
        <Segmented
          label={t('view.label')}
          options={RADAR_VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={setView}
          style={styles.views}
        />
      }
    >
      <CentreChoice airport={airport} {...choices} />
      {centre ? (
        <LiveRadar centre={centre} view={view} rangeNm={rangeNm} onRangeChange={setRangeNm} />
      ) : lacking ? (
        <CentrePrompt reason={lacking} {...choices} />
      ) : (
        <Spinner />
      )}
      {picking && (
        <AirportPicker title={t('centre.pickerTitle')} onPick={centreOn} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { width: 160 } });
