import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tint } from '../../theme/colors';
import { themedStyles, useColors } from '../../theme/useTheme';
import { Text } from '../ui/Text';

const BENEFITS = ['happening', 'alerts', 'history'] as const;

export function Benefits() {
  const { t } = useTranslation('paywall');
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} role="listitem" style={styles.benefit}>
          <View style={styles.tick}>
            <Check size={16} strokeWidth={3} color={colors.accent} />
          </View>
          <View style={styles.words}>
            <Text variant="headline">{t(`benefit.${benefit}.title`)}</Text>
            <Text variant="caption" tone="muted">
              {t(`benefit.${benefit}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { gap: 12 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tick: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tint(colors.accent),
  },
  words: { flex: 1 },
}));
