import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { AlertSettings } from '../components/settings/AlertSettings';
import { HomeAirportSetting } from '../components/settings/HomeAirportSetting';
import { SubscriptionCard } from '../components/settings/SubscriptionCard';
import { UnitSettings } from '../components/settings/UnitSettings';
import { Row, RowGroup } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { SectionScroll } from '../components/ui/SectionScroll';
import { Text } from '../components/ui/Text';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Screen title={t('title')}>
      <SectionScroll>
        <SubscriptionCard />
        <AlertSettings />
        <HomeAirportSetting />
        <UnitSettings />
        <Section title={t('about.title')}>
          <RowGroup>
            <Row icon={BookOpen} title={t('about.credits')} onPress={() => navigation.navigate('Credits')} />
            <Row icon={TriangleAlert} title={t('about.safety')} detail={t('about.safetyDetail')} />
          </RowGroup>
          <Text variant="caption" tone="muted">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Section>
      </SectionScroll>
    </Screen>
  );
}
