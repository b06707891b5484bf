import { useEffect, useState, type Ref } from 'react';
import { useDispatch } from 'react-redux';
import type { FilterInForce } from '../../hooks/useEventFilter';
import { useFeed } from '../../hooks/useFeed';
import { useTier } from '../../hooks/useTier';
import { listingTime } from '../../lib/cardStory';
import { feedSeen } from '../../store/savedFeed';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { EventCard } from '../event/EventCard';
import { Spinner } from '../ui/Spinner';
import { CardList, type CardListHandle } from './CardList';
import { EndMark, LeftOffMark } from './FeedMarks';
import { FeedPlaceholder } from './FeedPlaceholder';
import { HappeningNow } from './HappeningNow';

const TOP_ZONE = 200;

interface Props {
  filters: FilterInForce;
  leftOffAt: number | null;
  ref: Ref<CardListHandle>;
}

export function LatestList({ filters, leftOffAt, ref }: Props) {
  const dispatch = useDispatch();
  const tier = useTier();
  const [atTop, setAtTop] = useState(true);
  const feed = useFeed(filters, atTop);
  const { events, answered, unreachable, freshness, outdated } = feed;

  const newestAt = events[0]?.confirmedAt;
  useEffect(() => {
    if (newestAt && atTop) dispatch(feedSeen(newestAt));
  }, [dispatch, newestAt, atTop]);

  const firstSeenIndex = events.findIndex((event) => listingTime(event) <= (leftOffAt ?? Infinity));
  const reachesServer = events.length > 0 && answered && !unreachable;

  function followScroll(offsetY: number) {
    const nowAtTop = offsetY < TOP_ZONE;
    if (nowAtTop && !atTop) feed.dropLaterPages();
    setAtTop(nowAtTop);
  }

  return (
    <>
      {(answered || events.length > 0) && (
        <ConnectionBanner pinned unreachable={unreachable} freshness={freshness} />
      )}
      <CardList
        ref={ref}
        data={events}
        renderItem={({ item, index }) => (
          <>
            {index > 0 && index === firstSeenIndex && <LeftOffMark />}
            <EventCard event={item} outdated={outdated} />
          </>
        )}
        ListHeaderComponent={tier === 'pro' ? <HappeningNow filter={filters.filter} inView={atTop} /> : null}
        ListEmptyComponent={
          <FeedPlaceholder filter={filters.filter} answered={answered} unreachable={unreachable} />
        }
        ListFooterComponent={!reachesServer ? null : feed.hasMore ? <Spinner size="small" /> : <EndMark />}
        onRefresh={feed.refresh}
        onEndReached={feed.loadMore}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
      />
    </>
  );
}
