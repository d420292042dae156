import type { FeedItem } from '@event-photo-sales/contract';
import { useState } from 'react';
import { holdFeed } from '@/utils/today/held-feed';

const NO_ROWS: FeedItem[] = [];

/** While `holding`, new rows wait until `reveal`. Another `listId` is another list. */
export function useHeldFeed(
  latest: FeedItem[] = NO_ROWS,
  listId: string,
  holding: boolean,
) {
  const everything = { latest, listId, rows: latest, unseen: 0 };
  const [stored, setStored] = useState(everything);
  let shown = stored;
  if (stored.listId !== listId || (!holding && stored.rows !== latest))
    shown = everything;
  else if (stored.latest !== latest)
    shown = { ...everything, ...holdFeed(stored.rows, latest) };
  if (shown !== stored) setStored(shown);
  return {
    rows: shown.rows,
    unseen: shown.unseen,
    reveal: () => setStored(everything),
  };
}
