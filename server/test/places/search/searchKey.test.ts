import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getTypoKeys,
  splitWords,
  toSearchKey,
} from '../../../src/places/search/searchKey';

const letter = fc.constantFrom(...'aeoæøåbrv');
const name = fc.string({ unit: letter, minLength: 5, maxLength: 15 });
const getKey = (text: string) => toSearchKey(splitWords(text));

test.each([
  ['æ', 'ae'],
  ['ø', 'oe'],
  ['ø', 'o'],
  ['å', 'aa'],
  ['å', 'a'],
  ['e', 'é'],
])('writing %s as %s keeps the key', (original, replacement) => {
  fc.assert(
    fc.property(name, text => {
      expect(getKey(text.replaceAll(original, replacement))).toBe(getKey(text));
    }),
  );
});

test('removing accents keeps æ and ø', () => {
  expect(splitWords('Ærø Allé')).toEqual(['ærø', 'alle']);
});

test("a prefix's key is a prefix of the name's key", () => {
  fc.assert(
    fc.property(name, fc.nat(15), (text, length) => {
      expect(getKey(text).startsWith(getKey(text.slice(0, length)))).toBe(true);
    }),
  );
});

test("the typo keys of a name with one wrong, missing or extra letter include the name's key", () => {
  const insertedText = fc.oneof(letter, fc.constant(''));
  fc.assert(
    fc.property(
      name,
      fc.nat(3),
      fc.nat(1),
      insertedText,
      (text, index, deletedCount, inserted) => {
        const typedText =
          text.slice(0, index) + inserted + text.slice(index + deletedCount);
        expect(getTypoKeys(splitWords(typedText))).toContain(getKey(text));
      },
    ),
  );
});
