const WORD_PATTERN = /\d+[a-z](?![a-zæø])|\d+|[a-zæø]+/g;

const SYNONYMS = new Map([
  ['blvd', 'boulevard'],
  ['chr', 'christian'],
  ['frb', 'frederiksberg'],
  ['hovedbanegarden', 'hovedbanegard'],
  ['hovedbanen', 'hovedbanegard'],
  ['kbh', 'københavn'],
  ['kgs', 'kongens'],
  ['lufthavnen', 'lufthavn'],
  ['ndr', 'nordre'],
  ['sct', 'sankt'],
  ['sdr', 'sønder'],
  ['skt', 'sankt'],
]);

/** Expanded only before another word, because alone each is also the prefix of other names. */
const LEADING_ABBREVIATIONS = new Map([
  ['gl', 'gammel'],
  ['ll', 'lille'],
  ['nr', 'nørre'],
  ['st', 'store'],
]);

/** Omits ø and å, which fold to o and a. */
const TYPO_ALPHABET = [...'abcdefghijklmnopqrstuvwxyzæ'];

/** Lowercase words and numbers without accents or punctuation. Æ and ø are letters, not accented ones. */
export function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').toLowerCase().replace(/\p{M}/gu, '');
  return plainText.match(WORD_PATTERN) ?? [];
}

/** Maps æ/ae, ø/oe/o and å/aa/a to one spelling each. */
function foldSpelling(text: string): string {
  return text
    .replaceAll('æ', 'ae')
    .replace(/[øo]e*/g, 'o')
    .replace(/a+/g, 'a');
}

/** Has no spaces, so that "H.C. Andersens" equals "HC Andersens". */
function joinWords(words: string[]): string {
  const expandWord = (word: string, index: number) =>
    SYNONYMS.get(foldSpelling(word)) ??
    (index < words.length - 1 ? LEADING_ABBREVIATIONS.get(word) : undefined) ??
    word;
  return words.map(expandWord).join('');
}

/** The form in which names and search text are compared. */
export function toSearchKey(words: string[]): string {
  return foldSpelling(joinWords(words));
}

/** The search keys of all texts that are one deletion, transposition, substitution or insertion from `words`. */
export function getTypoKeys(words: string[]): string[] {
  const text = joinWords(words);
  const variants = [...text].flatMap((character, index) => {
    const head = text.slice(0, index);
    const tail = text.slice(index + 1);
    return [
      head + tail,
      head + tail.slice(0, 1) + character + tail.slice(1),
      ...TYPO_ALPHABET.flatMap(letter => [
        head + letter + tail,
        head + letter + character + tail,
      ]),
    ];
  });
  return [...new Set(variants.map(foldSpelling))];
}
