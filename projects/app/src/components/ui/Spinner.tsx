import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../theme/useTheme';

/** A large one fills the place of content that is on its way. */
export function Spinner({ size = 'large' }: { size?: keyof typeof styles }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size={size === 'large' ? 'large' : 'small'}
      color={useColors().accent}
      style={styles[size]}
    />
  );
}

const styles = StyleSheet.create({
  large: { flexGrow: 1, padding: 32 },
  small: { padding: 12 },
  inline: { padding: 0 },
});
