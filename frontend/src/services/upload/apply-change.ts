/** What to change in an entry: `null` removes it, and nothing leaves it as it is. */
export type Change<Entry> = (
  entry: Entry,
) => Partial<Entry> | null | undefined | false;

/** The new list, and each changed entry as it was and as it is. */
export function applyChange<Entry>(
  entries: Entry[],
  change: Change<Entry>,
): [Entry[], [before: Entry, after?: Entry][]] {
  const changes: [Entry, Entry?][] = [];
  const kept = entries.flatMap((entry) => {
    const fields = change(entry);
    if (!fields && fields !== null) return [entry];
    const after = fields ? { ...entry, ...fields } : undefined;
    changes.push([entry, after]);
    return after ? [after] : [];
  });
  return [kept, changes];
}
