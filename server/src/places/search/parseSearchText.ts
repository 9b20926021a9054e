import { type HouseNumber, parseHouseNumber } from '../houseNumber';
import { splitWords } from './searchKey';

/** Bounds the number of SQL statements that one search runs. */
const MAX_QUERY_COUNT = 6;
const STREET_WORD_COUNTS = [3, 2, 1];
/** A shorter remainder, such as "Allé", is not a street's name. */
const MIN_STREET_NAME_LENGTH = 6;
const POSTCODE_PATTERN = /^\d{4}$/;
const LETTER_PATTERN = /^[a-zæø]$/;
/** Floor, door and postcode, as in "3. sal th., 2200". */
const ADDRESS_DETAIL_PATTERN =
  /^(\d.*|.|st|stuen|kl|kld|k(æ|ae)lder(en)?|sal|etage|th|tv|mf|til|h(ø|oe?)jre|venstre|d(ø|oe?)r|lejl|lejlighed|v(æ|ae)r(else)?|dk)$/;

/** One interpretation of a search text. */
export interface SearchQuery {
  nameWords: string[];
  houseNumber: HouseNumber | null;
  postcode: string | null;
  townWords: string[];
}

function createQuery(
  nameWords: string[],
  parts: Partial<SearchQuery> = {},
): SearchQuery {
  return {
    nameWords,
    houseNumber: null,
    postcode: null,
    townWords: [],
    ...parts,
  };
}

function parseLocality(words: string[]) {
  const townIndex = words.findIndex(word => !ADDRESS_DETAIL_PATTERN.test(word));
  return {
    postcode: words.findLast(word => POSTCODE_PATTERN.test(word)) ?? null,
    townWords:
      townIndex === -1
        ? []
        : words.slice(townIndex).filter(word => !POSTCODE_PATTERN.test(word)),
  };
}

/** The interpretations in which the name ends before `index` and a number follows it. */
function splitAtNumber(words: string[], index: number): SearchQuery[] {
  const nameWords = words.slice(0, index);
  const [numberWord = '', ...remainingWords] = words.slice(index);
  const nextWord = remainingWords[0] ?? '';
  const hasSeparateLetter =
    /\d$/.test(numberWord) && LETTER_PATTERN.test(nextWord);
  const houseNumber = parseHouseNumber(
    hasSeparateLetter ? numberWord + nextWord : numberWord,
  );
  if (!houseNumber) {
    return [];
  }

  const locality = parseLocality(remainingWords);
  const addressQuery = createQuery(nameWords, { ...locality, houseNumber });
  if (!POSTCODE_PATTERN.test(numberWord) || locality.postcode) {
    return [addressQuery];
  }
  return [
    createQuery(nameWords, { ...locality, postcode: numberWord }),
    addressQuery,
  ];
}

function parseWords(words: string[]): SearchQuery[] {
  const numberQueries = words.flatMap((_word, index) =>
    index > 0 ? splitAtNumber(words, index) : [],
  );
  if (numberQueries.length > 0) {
    return [...numberQueries, createQuery(words)];
  }
  const townQueries = [1, 2].map(wordCount =>
    createQuery(words.slice(0, -wordCount), {
      townWords: words.slice(-wordCount),
    }),
  );
  return [createQuery(words), ...townQueries];
}

function removeFillerWords(text: string): string {
  return text
    .replace(/\s(nr|nummer)\.?\s*(?=\d)/gi, ' ')
    .replace(/(?<=\d)\s+i\s+(?=\p{L}{3})/giu, ' ')
    .replace(/,\s*(danmark|denmark)\s*$/i, '');
}

/** Keeps the door in "50 t.v." and the district in "50, V" from being parsed as a house letter. */
function removeAmbiguousLetters(text: string): string {
  return text
    .replace(/(?<=\d)[\s,]*\b(t\.\s?[hv]|m\.\s?f)\b/gi, ' ')
    .replace(/(?<=\d),\s*[knsvø]\.?\s*$/i, '');
}

/** Moves a leading town, postcode or house number to the end: "Aarhus, Vestergade 5". */
function moveFirstPartLast(text: string): string {
  const separator = text.includes(',') ? ',' : /\s+/;
  const [firstPart, ...otherParts] = text.trim().split(separator);
  return otherParts.length > 0 ? [...otherParts, firstPart].join(' ') : '';
}

/**
 * Returns the interpretations of `text`, most likely first. Only the data can tell
 * which is right: the 4 in "Christian 4. Vej" belongs to the name.
 */
export function parseSearchText(text: string): SearchQuery[] {
  const plainText = removeAmbiguousLetters(removeFillerWords(text));
  return [plainText, moveFirstPartLast(plainText)]
    .flatMap(variant => parseWords(splitWords(variant)))
    .filter(query => query.nameWords.length > 0)
    .slice(0, MAX_QUERY_COUNT);
}

/** The interpretations of a full postal address whose first words name a person or a business. */
export function omitAddressee(query: SearchQuery): SearchQuery[] {
  if (!query.houseNumber || !query.postcode) {
    return [];
  }
  return STREET_WORD_COUNTS.filter(count => count < query.nameWords.length)
    .map(count => ({ ...query, nameWords: query.nameWords.slice(-count) }))
    .filter(
      ({ nameWords }) => nameWords.join('').length >= MIN_STREET_NAME_LENGTH,
    );
}
