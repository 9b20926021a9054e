import {
  HISTORY_PAGE_SIZE,
  type HistoryEntry,
  type HistoryPage,
} from '@bavn/protocol';
import { sql } from 'kysely';

/** One row more than a page tells whether another page follows. */
export const SOURCE_ROW_LIMIT = HISTORY_PAGE_SIZE + 1;

/** Matches the rows of `table` that follow `cursor`, in descending `(started_at, id)` order. */
export function createCursorFilter(table: string, cursor: string | undefined) {
  if (cursor === undefined) {
    return sql<boolean>`true`;
  }
  const [startedAtMs, id] = cursor.split('_');
  const startedAt = new Date(Number(startedAtMs));
  return sql<boolean>`(${sql.id(table, 'started_at')}, ${sql.id(table, 'id')}) < (${startedAt}, ${id})`;
}

function compareNewestFirst(left: HistoryEntry, right: HistoryEntry): number {
  const ageDifferenceMs =
    Date.parse(right.startedAt) - Date.parse(left.startedAt);
  return ageDifferenceMs || (left.id < right.id ? 1 : -1);
}

/** Merges up to `SOURCE_ROW_LIMIT` entries from each source into one page. */
export function createPage(sourceEntries: HistoryEntry[]): HistoryPage {
  const entries = sourceEntries
    .toSorted(compareNewestFirst)
    .slice(0, HISTORY_PAGE_SIZE);
  const lastEntry = entries.at(-1);
  const hasNextPage = lastEntry && sourceEntries.length > HISTORY_PAGE_SIZE;
  return {
    entries,
    nextCursor: hasNextPage
      ? `${Date.parse(lastEntry.startedAt)}_${lastEntry.id}`
      : null,
  };
}
