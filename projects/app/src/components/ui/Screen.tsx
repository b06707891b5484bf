import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../../hooks/useGoBack';
import { GUTTER } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** A tab has a large title, a pushed screen a back button, and a sheet brings its own way to close. */
  kind?: 'tab' | 'pushed' | 'sheet';
  /** Controls at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, kind = 'tab', actions, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // A sheet has insets of its own. Any other screen takes the window's, which are known from its first frame.
  const Frame = kind === 'sheet' ? SafeAreaView : View;
  const insets = kind !== 'sheet' && { paddingTop: top, paddingBottom: kind === 'pushed' ? bottom : 0 };

  return (
    <Frame style={[styles.screen, insets]}>
      <View style={styles.header}>
        {kind === 'pushed' && <BackButton />}
        <Text
          role="heading"
          variant={kind === 'tab' ? 'title' : 'heading'}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </View>
      {/* An edge-to-edge Android window does not shrink for the keyboard. On iOS each scroll view makes room. */}
      <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={styles.body}>
        {children}
      </KeyboardAvoidingView>
    </Frame>
  );
}

export function BackButton() {
  const { t } = useTranslation();

  return <IconButton icon={ChevronLeft} label={t('back')} onPress={useGoBack()} />;
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 64,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  title: { flex: 1 },
  body: { flex: 1 },
}));
