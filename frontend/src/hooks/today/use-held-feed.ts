import type { FeedItem } from '@event-photo-sales/contract';
import { useMemo, useState } from 'react';
import { holdFeed } from '@/utils/today/held-feed';

const NO_ROWS: FeedItem[] = [];

/** While `holding`, new rows wait until `reveal`. Another `listId` is another list. */
export function useHeldFeed(
  latest: FeedItem[] = NO_ROWS,
  listId: string,
  holding: boolean,
) {
  // Only the rows' places, and only while scrolled: what each row says comes from `latest`.
  const [held, setHeld] = useState<{ listId: string; places: FeedItem[] }>();
  const places = holding && held?.listId === listId ? held.places : undefined;
  const shown = useMemo(
    () => (places ? holdFeed(places, latest) : { rows: latest, unseen: 0 }),
    [places, latest],
  );
  if (!holding && held) setHeld(undefined);
  if (holding && shown.rows.length !== places?.length)
    setHeld({ listId, places: shown.rows });
  return { ...shown, reveal: () => setHeld(undefined) };
}
