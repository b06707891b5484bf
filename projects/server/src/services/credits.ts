import type { SourceCredit } from '@oddtrack/shared';
import type { FeedSettings } from './feedSettings';

/** Each network once. A feed that has since left the settings is still named, by its id. */
export function creditsOf(feeds: FeedSettings[], sourceIds = feeds.map(({ id }) => id)): SourceCredit[] {
  const credits = sourceIds.map((id) => feeds.find((feed) => feed.id === id)?.credit ?? { name: id });
  return [...new Map(credits.map((credit) => [credit.name, credit])).values()];
}
