import { type Random, shuffleItems } from '../random';

const STEMS = `
  Agerhøne Ankersmede Blåmejse Blåregn Bogbinder Brombær Bådsmands Bødker
  Drejer Ederfugle Enebær Farver Fyrpasser Færgemands Garver Glarmester
  Grågåse Guldsmede Gærdesmutte Gørtler Handskemager Hasselnød Havtorn Havørne
  Hjulmager Humle Hyldeblomst Hørkræmmer Isfugle Jordbær Kandestøber Kaprifolie
  Karetmager Kirsebær Klejnsmede Klokkestøber Kløver Kobbersneppe Kornblomst Kurvemager
  Kvæde Lodsbåd Lygtetænder Lysestøber Lærke Løvetand Malurt Mjødurt
  Morbær Munkeurt Møllersvend Mågeskær Nattergale Natugle Nålemager Pilefletter
  Pottemager Rebslager Ringdue Rævehale Rødkælk Rønnebær Rørdrum Saddelmager
  Sejlmager Sildefisker Skomager Skovmærke Slåen Solsorte Spurvehøg Stenhugger
  Stikkelsbær Strandskade Sæbesyder Tjørne Tranebær Træskomager Tårnfalke Urmager
  Valmue Vibe Vægter Æblerose Ørnebregne Østers Åkande Ålegræs
`
  .trim()
  .split(/\s+/);

const SUFFIXES = ['gade', 'stræde', 'vej', 'vænget', ' Allé', 'gangen'];

/** Invented names, each once. */
export function createStreetNames(random: Random): string[] {
  const names = STEMS.flatMap(stem => SUFFIXES.map(suffix => stem + suffix));
  return shuffleItems(names, random);
}
