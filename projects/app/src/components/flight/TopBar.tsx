import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import type { Replay } from '../../hooks/useReplay';
import { GUTTER, MIN_TARGET, RADIUS } from '../../theme/metrics';
import { themedStyles } from '../../theme/useTheme';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { BackButton } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Spinner } from '../ui/Spinner';

const SCOPES = ['event', 'flight'] as const;
export const TOP_BAR_HEIGHT = GUTTER + MIN_TARGET;

interface Props {
  replay: Replay;
  unreachable: boolean;
  /** A saved copy is showing while the server is asked. */
  isUpdating: boolean;
  composeShareText: () => string;
}

export function TopBar({ replay, unreachable, isUpdating, composeShareText }: Props) {
  const { t } = useTranslation('flight');
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { share, reportError } = useServices();
  const sharing = useMutation({
    mutationFn: () => share(composeShareText()),
    networkMode: 'always',
    onError: (error) => reportError(error),
  });

  return (
    <View style={[styles.overlay, { top }]}>
      <View style={styles.bar}>
        <BackButton />
        {replay.event && replay.track.length > 0 && (
          <Segmented
            label={t('scope.label')}
            options={SCOPES.map((value) => ({ value, label: t(`scope.${value}`) }))}
            value={replay.scope}
            onChange={replay.changeScope}
            maxTextScale={1.15}
            style={styles.scope}
          />
        )}
        <IconButton
          icon={Share}
          label={t('share.action')}
          onPress={() => sharing.isPending || sharing.mutate()}
        />
      </View>
      {isUpdating && (
        <View style={styles.updating}>
          <Spinner size="inline" />
        </View>
      )}
      {unreachable && (
        <View style={styles.backing}>
          <ConnectionBanner unreachable live={replay.flight.status === 'airborne'} />
        </View>
      )}
      {sharing.isError && (
        <View style={styles.backing}>
          <Banner icon={Share} tone="danger" message={t('share.failed')} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { position: 'absolute', left: 0, right: 0, padding: GUTTER, gap: 8, pointerEvents: 'box-none' },
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: 10, pointerEvents: 'box-none' },
  scope: { flex: 1, maxWidth: 220, boxShadow: `0 0 0 1px ${colors.border}` },
  updating: { alignSelf: 'center', padding: 8, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  // A banner is a faint wash, which needs a plain ground under it.
  backing: { borderRadius: RADIUS.field, backgroundColor: colors.card },
}));
