import TowerControl from 'lucide-react-native/icons/tower-control';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useStored } from '../../store';
import { settingsChanged } from '../../store/settings';
import { Row, RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { HomeAirportPicker } from './HomeAirportPicker';

export function HomeAirportSetting() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const home = useStored((state) => state.settings.homeAirport);
  const [picking, setPicking] = useState(false);
  return (
    <Section title={t('home.title')}>
      <RowGroup>
        <Row
          icon={TowerControl}
          title={home?.shortName ?? t('home.choose')}
          detail={home ? [home.iata, home.icao].filter(Boolean).join(' · ') : t('home.why')}
          onPress={() => setPicking(true)}
        />
        {home && (
          <Row
            icon={X}
            title={t('home.remove')}
            trailing={false}
            onPress={() => dispatch(settingsChanged({ homeAirport: null, alertHome: false }))}
          />
        )}
      </RowGroup>
      {picking && <HomeAirportPicker onClose={() => setPicking(false)} />}
    </Section>
  );
}
