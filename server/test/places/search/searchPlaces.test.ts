import { MAX_SEARCH_TEXT_LENGTH } from '@bavn/protocol';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { COPENHAGEN } from '../../support/alarms';
import {
  createAddress,
  createNode,
  createWay,
  getPosition,
  importElements,
} from '../../support/mapData';
import { createMember } from '../../support/members';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
const AARHUS_OFFSET_M = [-147_800, 53_400] as const;

async function searchPlaces(text: string, near = COPENHAGEN) {
  const member = await createMember(server);
  const response = await member.post('/places/search', { text, near });
  expect(response.status).toBe(200);
  return response.body.places;
}

async function searchLabels(text: string, near = COPENHAGEN) {
  return (await searchPlaces(text, near)).map(place => place.label);
}

describe('before any import', () => {
  test.each([
    ['Århus', 'Aarhus'],
    ['Aarhus', 'Aarhus'],
    ['arhus', 'Aarhus'],
    ['kobenhavn', 'København'],
    ['Copenhagen', 'København'],
    ['Odnese', 'Odense'],
    ['aeroskobing', 'Ærøskøbing'],
    ['Vestergade 5, 8000 Aarhus C', 'Aarhus'],
  ])('"%s" finds the bundled town %s', async (text, label) => {
    const [firstHit] = await searchPlaces(text);
    expect(firstHit).toMatchObject({ kind: 'town', label });
  });
});

describe('with imported streets', () => {
  beforeAll(async () => {
    const stationCorner = createNode(0, -400);
    await importElements(server, [
      createAddress('Nørrebrogade 12, 2200 København N', 0, 1000),
      createAddress('Nørrebrogade 12, 2200 København N', 3, 1000),
      createAddress('Nørrebrogade 14B, 2200 København N', 0, 1020),
      createAddress('Nørrebrogade 14A, 2200 København N', 0, 1030),
      createAddress('H.C. Andersens  Boulevard 2, 1553 København V', -200, 0),
      createAddress('H.C. Andersens Boulevard 27, 1550 København V', -100, 0),
      createAddress('Blågårdsstræde 3, 2200 København N', 0, 1200),
      createAddress('Gammel Kongevej 10, 1610 København V', -600, 0),
      createAddress('Christian 4. Vej 7, 2300 København S', 0, -2000),
      createAddress('5. Juni Plads 1, 2000 Frederiksberg', -3000, 0),
      createAddress('Århusgade 1, 2100 København Ø', 0, 3000),
      createAddress('Vestergade 5, 1456 København K', 0, 200),
      createAddress('Ny Vestergade 5, 1471 København K', 0, 100),
      createAddress('Vestergade 5, 8000 Aarhus C', ...AARHUS_OFFSET_M),
      createAddress('Elmevej 3, 2500 Valby', -4000, 0),
      createAddress('Elmevej 5, 2500 Valby', -4000, 20),
      createAddress('Almevej 3, 8000 Aarhus C', ...AARHUS_OFFSET_M),
      createAddress('Frederiksberg Allé 10, 1820 Frederiksberg C', -1500, 0),
      createAddress('Allégade 10, 2000 Frederiksberg', -1400, 0),
      createAddress('Dronningens Tværgade 10, 1302 København K', 900, 900),
      createAddress('Vodroffs Tværgade 10, 1909 Frederiksberg C', -700, 200),
      createNode(900, 400, {
        railway: 'station',
        name: 'Kongens Nytorv (Metro)',
      }),
      ...createWay([createNode(-200, 10), createNode(-100, 10)], {
        highway: 'residential',
        name: 'H. C. Andersens Boulevard',
      }),
      createNode(200, 800, { railway: 'station', name: 'Nørreport' }),
      createNode(-300, -300, { amenity: 'fast_food', name: 'Lyngby Shawarma' }),
      createNode(-4100, 10_200, { railway: 'station', name: 'Lyngby St.' }),
      createNode(0, -200, { tourism: 'theme_park', name: 'Tivoli' }),
      ...createWay(
        [
          stationCorner,
          createNode(50, -400),
          createNode(0, -450),
          stationCorner,
        ],
        { railway: 'station', name: 'København H' },
      ),
      ...createWay([createNode(0, 500), createNode(90, 500)], {
        highway: 'footway',
        name: 'Kærlighedsstien',
      }),
    ]);
  });

  test('a station and a town precede a nearer shop that is named after them', async () => {
    expect(await searchPlaces('Lyngby')).toMatchObject([
      { name: 'Lyngby St.' },
      { name: 'Kongens Lyngby' },
      { name: 'Lyngby Shawarma' },
    ]);
  });

  test.each([
    '55.6851, 12.5683',
    '55.6851,12.5683',
    '55,6851 12,5683',
    '55,6851, 12,5683',
    '55,6851,12,5683',
    '55,6851° N, 12,5683° Ø',
    '(12.5683, 55.6851)',
  ])('"%s" finds exactly that position', async text => {
    expect(await searchPlaces(text)).toMatchObject([
      {
        lat: 55.6851,
        lng: 12.5683,
        name: '55.6851, 12.5683',
        locality: '2200 København N',
      },
    ]);
  });

  test.each(['48.8584, 2.2945', '55.6851, -12.5683'])(
    '"%s", outside Denmark, finds nothing',
    async text => {
      expect(await searchPlaces(text)).toEqual([]);
    },
  );

  test.each([
    'Nørrebrogade',
    'Noerrebrogade',
    'norrebrogade',
    '  NØRREBROGADE ',
    'Nørrebro gade',
    'nørrebrog',
    'Nørebrogade',
    'Nørrebrogdae',
    'Mørrebrogade',
    'Nørrebroogade',
    'Nørebrog',
    'Nørrebrogade, 2200',
    'Nørrebrogade København N',
  ])('"%s" finds the street', async text => {
    const [firstHit] = await searchPlaces(text);
    expect(firstHit).toMatchObject({
      kind: 'street',
      label: 'Nørrebrogade, 2200 København N',
      unknownHouseNumber: null,
    });
  });

  test.each([
    ['Nørrebrogade 12', 'Nørrebrogade 12'],
    ['nørrebrogade12', 'Nørrebrogade 12'],
    ['Nørrebrogade nr. 12', 'Nørrebrogade 12'],
    ['12 Nørrebrogade', 'Nørrebrogade 12'],
    ['Nørrebrogade 12, 3. th.', 'Nørrebrogade 12'],
    ['Nørrebrogade 12 st tv', 'Nørrebrogade 12'],
    ['Nørrebrogade 12, baghuset', 'Nørrebrogade 12'],
    ['Nørrebrogade 12 i København', 'Nørrebrogade 12'],
    ['Nørrebrogade 12, 2. sal, 2200 Kbh. N, Danmark', 'Nørrebrogade 12'],
    ['Nørrebrogade 12 t.v.', 'Nørrebrogade 12'],
    ['Nørrebrogade 12, N', 'Nørrebrogade 12'],
    ['Freja Lund Nørrebrogade 12, 2. tv 2200 København N', 'Nørrebrogade 12'],
    ['Café Ravn, Nørrebrogade 12, 2201 København N', 'Nørrebrogade 12'],
    ['Frederiksbreg Allé 10, 1820 Frederiksberg', 'Frederiksberg Allé 10'],
    ['Frb. Allé 10', 'Frederiksberg Allé 10'],
    ['Dr. Tværgade 10', 'Dronningens Tværgade 10'],
    ['Nørrebrogade 14b', 'Nørrebrogade 14B'],
    ['Nørrebrogade 14 B, 1. tv', 'Nørrebrogade 14B'],
    ['hc andersens blvd 2', 'H.C. Andersens Boulevard 2'],
    ['H. C. Andersens Boulevard 2', 'H.C. Andersens Boulevard 2'],
    ['andersens boulevard 2', 'H.C. Andersens Boulevard 2'],
    ['Blaagaardsstraede 3', 'Blågårdsstræde 3'],
    ['blagardsstræde 3', 'Blågårdsstræde 3'],
    ['Gl. Kongevej 10', 'Gammel Kongevej 10'],
    ['Christian 4. Vej 7', 'Christian 4. Vej 7'],
    ['5. juni plads 1', '5. Juni Plads 1'],
  ])('"%s" finds the address %s', async (text, name) => {
    const [firstHit] = await searchPlaces(text);
    expect(firstHit).toMatchObject({ kind: 'address', name });
  });

  test.each([
    ['Nørreport st.', 'station', 'Nørreport'],
    ['kgs nytorv st', 'station', 'Kongens Nytorv (Metro)'],
    ['hovedbanegården', 'station', 'København H'],
    ['tivoli', 'landmark', 'Tivoli'],
    ['kaerlighedsstien', 'street', 'Kærlighedsstien'],
    ['Århus', 'town', 'Aarhus'],
    ['2200', 'town', '2200 København N'],
  ])('"%s" finds the %s %s', async (text, kind, name) => {
    const [firstHit] = await searchPlaces(text);
    expect(firstHit).toMatchObject({ kind, name });
  });

  test.each(['999', '14C', '9999'])(
    'the unknown number %s falls back to its street and says so',
    async number => {
      const [firstHit] = await searchPlaces(`Nørrebrogade ${number}`);
      expect(firstHit).toMatchObject({
        kind: 'street',
        name: 'Nørrebrogade',
        unknownHouseNumber: number,
      });
    },
  );

  test('a number without a letter lists its letters in order', async () => {
    const places = await searchPlaces('Nørrebrogade 14');
    expect(places.map(place => place.name)).toEqual([
      'Nørrebrogade 14A',
      'Nørrebrogade 14B',
    ]);
  });

  test('an address that is mapped twice is listed once', async () => {
    expect(await searchPlaces('Nørrebrogade 12')).toHaveLength(1);
  });

  test("a number is not called unknown for the street's other postcode or spelling", async () => {
    expect(await searchLabels('H.C. Andersens Boulevard 2')).toEqual([
      'H.C. Andersens Boulevard 2, 1553 København V',
    ]);
  });

  test.each([
    ['1456 København K', COPENHAGEN],
    ['8000 Aarhus C', getPosition(...AARHUS_OFFSET_M)],
  ])(
    'of two equal addresses, the one in nearby %s is first',
    async (locality, near) => {
      const [firstLabel] = await searchLabels('Vestergade 5', near);
      expect(firstLabel).toBe(`Vestergade 5, ${locality}`);
    },
  );

  test.each([
    'Vestergade 5, 8000',
    'Vestergade 5 Århus',
    'Aarhus, Vestergade 5',
  ])('the locality in "%s" outranks distance', async text => {
    const [firstLabel] = await searchLabels(text);
    expect(firstLabel).toBe('Vestergade 5, 8000 Aarhus C');
  });

  test("a suburb's street is found under the name of its city", async () => {
    const [firstLabel] = await searchLabels('Elmevej 3, København');
    expect(firstLabel).toBe('Elmevej 3, 2500 Valby');
  });

  test('a typo that spells a distant street also finds the nearby one', async () => {
    expect(await searchLabels('Almevej 3')).toEqual([
      'Almevej 3, 8000 Aarhus C',
      'Elmevej 3, 2500 Valby',
    ]);
  });

  test('a nearby address with a typo precedes a distant street without the number', async () => {
    const [firstLabel] = await searchLabels('Almevej 5');
    expect(firstLabel).toBe('Elmevej 5, 2500 Valby');
  });

  test.each(['', ' , ', '%', '\0', 'Xyzzyqvej 4'])(
    '%j finds nothing',
    async text => {
      expect(await searchPlaces(text)).toEqual([]);
    },
  );

  test('any text gets a list of places', async () => {
    const fragment = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 5 }),
      fc.constantFrom('Vestergade', '12', '99999999999', '2200', ',', 'a', "'"),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(fragment, { maxLength: 8 }),
        async fragments => {
          expect(await searchPlaces(fragments.join(' '))).toBeInstanceOf(Array);
        },
      ),
      { numRuns: 40 },
    );
  });

  test('a text over the length limit is refused', async () => {
    const member = await createMember(server);
    const text = 'a'.repeat(MAX_SEARCH_TEXT_LENGTH + 1);
    const response = await member.post('/places/search', {
      text,
      near: COPENHAGEN,
    });
    expect(response.body.error.code).toBe('invalid_request');
  });
});
