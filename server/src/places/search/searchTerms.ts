import type { Database } from '../../db/database';
import { insertRows } from '../insertRows';
import type { NamedPlace } from '../namedPlace';
import { splitWords, toSearchKey } from './searchKey';

const MIN_WORD_TERM_LENGTH = 3;
/** Last words that too many names share to identify one. */
const GENERIC_TERMS = new Set(['alle', 'gade', 'plads', 'straede', 'vej']);
/** "Dr." abbreviates several words, so it is stored as an alias and not expanded in the search text. */
const DR_TITLE_PATTERN = /^(doktor|dronning(ens)?) /i;

export interface SearchablePlace extends NamedPlace {
  aliases: string[];
}

function getNames({ kind, name, aliases }: SearchablePlace): string[] {
  // OpenStreetMap has "Nørreport" and "København H" where people also type the full word.
  const shortName = name.replace(/ (station|st\.?|\(metro\))$/i, '');
  const stationNames = [
    shortName,
    `${shortName} station`,
    name.replace(/ H$/, ' Hovedbanegård'),
    name.replace(/s? Hovedbanegård$/, ' H'),
  ];
  return [
    name,
    name.replace(DR_TITLE_PATTERN, 'Dr. '),
    ...aliases,
    ...(kind === 'station' ? stationNames : []),
  ];
}

/** The keys that start at a later word, so that "Andersens" finds "H.C. Andersens Boulevard". */
function getWordTerms(words: string[]): string[] {
  return words
    .map((_word, index) => toSearchKey(words.slice(index + 1)))
    .filter(
      term => term.length >= MIN_WORD_TERM_LENGTH && !GENERIC_TERMS.has(term),
    );
}

function createTermRows(place: SearchablePlace): object[] {
  const names = getNames(place).map(splitWords);
  const wholeNameTerms = names.map(toSearchKey);
  const terms = new Set([...wholeNameTerms, ...names.flatMap(getWordTerms)]);
  const townKey = toSearchKey(splitWords(place.town));
  return [...terms].map(term => ({
    ...place,
    term,
    is_whole_name: wholeNameTerms.includes(term),
    town_key: townKey,
  }));
}

export function insertSearchTerms(
  db: Database,
  schema: string,
  places: SearchablePlace[],
): Promise<void> {
  return insertRows(
    db,
    `${schema}.search_terms`,
    places.flatMap(createTermRows),
  );
}
