import type { SourceCredit } from '@oddtrack/shared';
import { openBrowserAsync } from 'expo-web-browser';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/ui/Banner';
import { Row, RowGroup } from '../components/ui/Row';
import { Screen } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { SectionScroll } from '../components/ui/SectionScroll';
import { Spinner } from '../components/ui/Spinner';
import { Text } from '../components/ui/Text';
import { useSources } from '../hooks/queries/useSources';
import type { settings } from '../i18n/en/settings';
import { useColors } from '../theme/useTheme';

type Credit = SourceCredit & { use?: keyof typeof settings.credits.use };

const DATA: Credit[] = [
  { use: 'airports', name: 'OurAirports', licence: 'ODbL 1.0', url: 'https://ourairports.com/data/' },
  { use: 'towns', name: 'GeoNames', licence: 'CC BY 4.0', url: 'https://www.geonames.org' },
  { use: 'shores', name: 'Natural Earth', licence: 'Public domain', url: 'https://www.naturalearthdata.com' },
  {
    use: 'borders',
    name: 'country-coder',
    licence: 'ISC',
    url: 'https://github.com/rapideditor/country-coder',
  },
  {
    name: 'Open Database License',
    licence: 'ODbL 1.0',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
];

const SOFTWARE: Credit[] = [
  {
    use: 'font',
    name: 'Schibsted Grotesk',
    licence: 'OFL 1.1',
    url: 'https://github.com/schibsted/schibsted-grotesk',
  },
  { use: 'icons', name: 'Lucide', licence: 'ISC', url: 'https://lucide.dev/license' },
  { use: 'framework', name: 'React Native', licence: 'MIT', url: 'https://reactnative.dev' },
  { use: 'framework', name: 'Expo', licence: 'MIT', url: 'https://expo.dev' },
];

export function CreditsScreen() {
  const { t } = useTranslation('settings');
  const { sources, unreachable } = useSources();
  const waiting = unreachable ? (
    <Banner icon={WifiOff} message={t('credits.positionsOffline')} />
  ) : (
    <Spinner size="small" />
  );
  return (
    <Screen kind="pushed" title={t('about.credits')}>
      <SectionScroll>
        <Section title={t('credits.positions')}>
          <Text tone="muted">{t('credits.positionsDetail')}</Text>
          {sources ? <CreditRows credits={sources} /> : waiting}
        </Section>
        <Section title={t('credits.photos')}>
          <Text tone="muted">{t('credits.photosDetail')}</Text>
        </Section>
        <Section title={t('credits.data')}>
          <CreditRows credits={DATA} />
        </Section>
        <Section title={t('credits.software')}>
          <CreditRows credits={SOFTWARE} />
        </Section>
      </SectionScroll>
    </Screen>
  );
}

function CreditRows({ credits }: { credits: Credit[] }) {
  const { t } = useTranslation('settings');
  const colors = useColors();
  const linkTo = (url: string) => ({
    role: 'link' as const,
    onPress: () => void openBrowserAsync(url),
    trailing: <ArrowUpRight size={18} color={colors.muted} />,
  });
  return (
    <RowGroup>
      {credits.map(({ name, use, licence, url }) => (
        <Row
          key={name}
          title={name}
          detail={[use && t(`credits.use.${use}`), licence].filter(Boolean).join(' · ')}
          {...(url && linkTo(url))}
        />
      ))}
    </RowGroup>
  );
}
