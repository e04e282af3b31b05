import { MINUTE_MS } from 'src/domain/durations';
import { readTime } from 'src/store/createStores';
import { combineSubscriptions } from 'src/store/subscriptions';
import type { Unsubscribe } from 'src/types/common';
import type { ServiceContext } from './serviceContext';

/**
 * Updates the time store at the start of every minute and on a lifecycle
 * change, which covers midnight, a clock change and a time zone change.
 */
export function startTimeUpdates({
  adapters: { clock, lifecycle },
  stores,
}: ServiceContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function updateTime(): void {
    clearTimeout(timer);
    timer = setTimeout(updateTime, MINUTE_MS - (clock.now() % MINUTE_MS));
    stores.time.setState(readTime(clock));
  }

  updateTime();
  return combineSubscriptions([
    lifecycle.subscribe(updateTime),
    () => clearTimeout(timer),
  ]);
}
