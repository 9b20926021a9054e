import type { HistoryEntry } from '@bavn/protocol';
import { ListGroup } from '../common/ListGroup';
import { Section } from '../common/Section';
import { AlarmEntryRow } from './AlarmEntryRow';
import { WalkEntryRow } from './WalkEntryRow';

function getYear(entry: HistoryEntry): number {
  return new Date(entry.startedAt).getFullYear();
}

function EntryRow({ entry }: { entry: HistoryEntry }) {
  switch (entry.kind) {
    case 'alarm':
      return <AlarmEntryRow entry={entry} />;
    case 'walk':
      return <WalkEntryRow entry={entry} />;
  }
}

/** One section per year, since a row shows only the day and the month. */
export function HistoryList({ entries }: { entries: HistoryEntry[] }) {
  return [...new Set(entries.map(getYear))].map(year => (
    <Section key={year} title={String(year)}>
      <ListGroup>
        {entries
          .filter(entry => getYear(entry) === year)
          .map(entry => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
      </ListGroup>
    </Section>
  ));
}
