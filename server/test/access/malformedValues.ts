import fc from 'fast-check';

type FieldPath = (string | number)[];

/** Values that a schema may accept, and that break SQL, dates or arithmetic. */
export const EDGE_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '%',
  '\'"\\;--{}()|&:*',
  'x'.repeat(5000),
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999999-23:59',
  'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  '9999999999999_00000000-0000-0000-0000-000000000000',
  '-1',
  '1e30',
];
const EDGE_NUMBERS = [
  0,
  -1,
  0.5,
  90,
  -90,
  180,
  -180,
  2 ** 31,
  Number.MIN_VALUE,
  Number.MAX_VALUE,
];

const arbitraryJson = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });

/** Every field that a JSON schema describes, with the edge values of its type. */
function listFields(
  schema,
  path: FieldPath = [],
): { path: FieldPath; edgeValues: unknown[] }[] {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) {
    return alternatives.flatMap(alternative => listFields(alternative, path));
  }
  const edgeValuesByType = {
    string: EDGE_STRINGS,
    number: EDGE_NUMBERS,
    integer: EDGE_NUMBERS,
    boolean: [true, false],
    array: [[]],
    object: [{}],
    null: [null],
  };
  const edgeValues = [schema.type]
    .flat()
    .flatMap(type => edgeValuesByType[type]);
  const children = schema.items
    ? [[0, schema.items]]
    : Object.entries(schema.properties ?? {});
  return [
    { path, edgeValues },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ];
}

/** Returns a copy of `container` with `value` at `path`. */
function replaceField(
  container,
  [key, ...remainingPath]: FieldPath,
  value: unknown,
) {
  if (key === undefined) {
    return value;
  }
  const child = replaceField(container?.[key], remainingPath, value);
  return key === 0 ? [child] : { ...container, [key]: child };
}

/** Calls `checkText` with the JSON of a valid value, with one field replaced by each edge value and by random values. */
export function assertForMalformedFields(
  schema,
  createValidValue: () => object,
  checkText: (text: string) => Promise<void>,
) {
  const fields = listFields(schema);
  const examples = fields.flatMap(({ path, edgeValues }) =>
    edgeValues.map(value => [path, value]),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...fields.map(({ path }) => path)),
      arbitraryJson,
      (path, value) =>
        checkText(
          JSON.stringify(replaceField(createValidValue(), path, value)),
        ),
    ),
    { examples, numRuns: examples.length + 10, endOnFailure: true },
  );
}
