import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import type { DatePickerProps } from './datePickerProps';

interface Props extends Pick<DatePickerProps, 'onClose' | 'onUpgrade'> {
  children: ReactNode;
}

/** The dialog around a calendar, where the platform brings none. */
export function CalendarDialog({ onClose, onUpgrade, children }: Props) {
  const { t } = useTranslation(['find', 'common']);
  const styles = useStyles();
  return (
    <Modal
      transparent
      aria-label={t('calendar.open')}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {t('calendar.open')}
            </Text>
            <IconButton icon={X} label={t('common:close')} onPress={onClose} />
          </View>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
            {onUpgrade && <Button kind="plain" label={t('common:seeMonth')} onPress={onUpgrade} />}
          </ScrollView>
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 10,
    backgroundColor: 'rgba(8, 11, 18, 0.6)',
  },
  dialog: {
    zIndex: 1,
    width: '100%',
    maxWidth: 368,
    maxHeight: '88%',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: GUTTER, paddingBottom: 4 },
  title: { flex: 1 },
  content: { gap: 4, paddingHorizontal: 10, paddingBottom: 10 },
}));
