import type { LatLon } from '@oddtrack/shared';
import { StyleSheet } from 'react-native';
import { useIsUnreachable } from '../../hooks/queries/useIsUnreachable';
import { useRadar } from '../../hooks/queries/useRadar';
import { GUTTER } from '../../theme/metrics';
import { OfflineBanner } from '../connection/OfflineBanner';
import { StaleBanner } from '../connection/StaleBanner';
import { UnreachableNotice } from '../connection/UnreachableNotice';
import { SourceCredits } from '../flight/SourceCredits';
import { Spinner } from '../ui/Spinner';
import { ContactList } from './ContactList';
import { ScopeView } from './ScopeView';

export const RADAR_VIEWS = ['scope', 'list'] as const;
export type RadarView = (typeof RADAR_VIEWS)[number];

interface Props {
  centre: LatLon;
  view: RadarView;
  rangeNm: number;
  onRangeChange: (rangeNm: number) => void;
}

export function LiveRadar({ centre, view, ...range }: Props) {
  const { query, contacts } = useRadar(centre);
  const unreachable = useIsUnreachable(query);
  if (!query.data)
    return unreachable ? <UnreachableNotice onRetry={() => void query.refetch()} /> : <Spinner />;

  const credits = <SourceCredits sources={query.data.sources} />;
  return (
    <>
      {unreachable ? (
        <OfflineBanner paused style={styles.banner} />
      ) : (
        <StaleBanner freshness={query.data.freshness} style={styles.banner} />
      )}
      {view === 'scope' ? (
        <ScopeView centre={centre} contacts={contacts} footer={credits} {...range} />
      ) : (
        <ContactList contacts={contacts} footer={credits} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: GUTTER, marginBottom: 10 } });
