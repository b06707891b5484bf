import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../../theme/useTheme';

/** A large one fills the place of content that is on its way. */
export function Spinner({ size = 'large' }: { size?: 'small' | 'large' }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size={size}
      color={useColors().accent}
      style={styles[size]}
    />
  );
}

const styles = StyleSheet.create({ large: { flexGrow: 1, padding: 32 }, small: { padding: 12 } });
