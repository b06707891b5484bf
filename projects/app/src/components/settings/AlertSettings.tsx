import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useIsAlertSyncStuck } from '../../hooks/queries/useAlertSync';
import { useTier } from '../../hooks/useTier';
import { useStored } from '../../store';
import { settingsChanged } from '../../store/settings';
import { FAMILY_ICONS } from '../../theme/familyIcons';
import { Badge } from '../ui/Badge';
import { Banner } from '../ui/Banner';
import { RowGroup } from '../ui/Row';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { Text } from '../ui/Text';
import { HomeAirportPicker } from './HomeAirportPicker';

type Alert = 'alertEmergency' | 'alertMilitary' | 'alertHome';

export function AlertSettings() {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { push } = useServices();
  const settings = useStored((state) => state.settings);
  const hasPro = useTier() === 'pro';
  const stuck = useIsAlertSyncStuck();
  const [refused, setRefused] = useState(false);
  const [pickingHome, setPickingHome] = useState(false);
  const { homeAirport } = settings;

  async function switchOn(alert: Alert) {
    const allowed = await push.requestPermission();
    setRefused(!allowed);
    if (allowed) dispatch(settingsChanged({ [alert]: true }));
  }

  const switchOf = (alert: Alert) => ({
    title: t(`alerts.${alert}`),
    value: hasPro && settings[alert],
    disabled: !hasPro,
    onLockedPress: () => navigation.navigate('Paywall'),
    onChange: (on: boolean) => {
      if (!on) dispatch(settingsChanged({ [alert]: false }));
      else if (alert === 'alertHome' && !homeAirport) setPickingHome(true);
      else void switchOn(alert);
    },
  });

  return (
    <Section title={t('alerts.title')} accessory={<Badge tone="pro" label={t('common:badge.pro')} />}>
      {refused && <Banner icon={BellOff} message={t('alerts.refused')} />}
      {stuck && <Banner icon={CloudOff} message={t('alerts.unsaved')} />}
      <RowGroup>
        <SwitchRow
          icon={FAMILY_ICONS.emergency}
          detail={t('alerts.emergencyDetail')}
          {...switchOf('alertEmergency')}
        />
        <SwitchRow
          icon={FAMILY_ICONS.military}
          detail={t('alerts.militaryDetail')}
          {...switchOf('alertMilitary')}
        />
        <SwitchRow
          icon={House}
          detail={
            homeAirport
              ? t('alerts.homeDetail', { airport: homeAirport.shortName })
              : t('alerts.noHomeDetail')
          }
          {...switchOf('alertHome')}
        />
      </RowGroup>
      <Text variant="caption" tone="muted">
        {t(hasPro ? 'alerts.limit' : 'alerts.needsPro')}
      </Text>
      {pickingHome && (
        <HomeAirportPicker
          onPicked={() => void switchOn('alertHome')}
          onClose={() => setPickingHome(false)}
        />
      )}
    </Section>
  );
}
