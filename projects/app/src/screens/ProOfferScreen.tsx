import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Benefits } from '../components/paywall/Benefits';
import { Checkout } from '../components/paywall/Checkout';
import { UnfoldingTrack } from '../components/paywall/UnfoldingTrack';
import { IconButton } from '../components/ui/IconButton';
import { Text } from '../components/ui/Text';
import { useGoBack } from '../hooks/useGoBack';
import { GUTTER } from '../theme/metrics';
import { themedStyles } from '../theme/useTheme';

export function ProOfferScreen() {
  const { t } = useTranslation(['paywall', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const close = useGoBack();

  return (
    <View testID="paywall" style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {/* The picture gives way first, so this scrolls only under very large text. */}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <UnfoldingTrack />
        <View>
          <Text variant="label" tone="pro">
            {t('brand')}
          </Text>
          <Text role="heading" variant="title">
            {t('headline')}
          </Text>
        </View>
        <Benefits />
        <Checkout onDone={close} />
      </ScrollView>
      <IconButton
        icon={X}
        label={t('common:close')}
        onPress={close}
        style={[styles.close, { marginTop: insets.top }]}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1, gap: 18, padding: GUTTER, paddingBottom: 10 },
  close: { position: 'absolute', top: 10, right: GUTTER },
}));
