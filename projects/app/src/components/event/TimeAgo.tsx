import { useFromClock } from '../../hooks/useFromClock';
import { timeAgo } from '../../lib/timeAgo';
import { Text } from '../ui/Text';

export function TimeAgo({ epochS }: { epochS: number }) {
  const words = useFromClock((nowS) => timeAgo(epochS, nowS));
  return (
    <Text testID="time-ago" variant="caption" tone="muted">
      {words}
    </Text>
  );
}
