import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTier } from '../../hooks/useTier';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function LeftOffMark() {
  const { t } = useTranslation('feed');
  const styles = useStyles();
  return (
    <View style={styles.leftOff}>
      <View style={styles.rule} />
      <Text variant="caption" tone="accent">
        {t('leftOff')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

export function EndMark() {
  const { t } = useTranslation(['feed', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const tier = useTier();
  return (
    <View style={styles.end}>
      <Text variant="caption" tone="muted">
        {t(`end.${tier}`)}
      </Text>
      {tier === 'free' && (
        <Button kind="plain" label={t('common:seeMonth')} onPress={() => navigation.navigate('Paywall')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  leftOff: { flexDirection: 'row', alignItems: 'center', gap: 10, marginTop: 2, marginBottom: 12 },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent },
  end: { alignItems: 'center', paddingTop: 20 },
}));
