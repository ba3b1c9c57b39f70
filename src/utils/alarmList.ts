export const ALARM_PAGE_SIZE = 50;

export interface AlarmList<Item> {
  /** Newest first. */
  items: Item[];
  nextCursor: string | null;
}

/**
 * Replaces the head of `list` with a fresh first page and keeps the older pages, so that a new
 * alarm costs one request however far the rider has scrolled. Without an overlap, alarms could be
 * missing between the two, so the older pages are dropped.
 */
export function mergeFirstPage<Item extends { id: string }>(
  list: AlarmList<Item> | undefined,
  { items, nextCursor }: AlarmList<Item>,
): AlarmList<Item> {
  if (!list || list.items.length <= ALARM_PAGE_SIZE || nextCursor === null)
    return { items, nextCursor };
  const overlapIndex = list.items.findIndex((item) => item.id === items.at(-1)?.id);
  if (overlapIndex === -1) return { items, nextCursor };
  return { items: [...items, ...list.items.slice(overlapIndex + 1)], nextCursor: list.nextCursor };
}

/** The result has no cursor; the next first page supplies one. */
export function keepFirstPage<Item>({ items }: AlarmList<Item>): AlarmList<Item> {
  return { items: items.slice(0, ALARM_PAGE_SIZE), nextCursor: null };
}
