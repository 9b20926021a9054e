import type { en } from '../en';

export const map: typeof en.map = {
  recenter: 'Centrér kortet',
  openInMaps: 'Åbn i kort',
  openFailed: 'Bavn kunne ikke åbne en kortapp.',
  noPosition: 'Ingen position endnu',
  ownPosition: 'Din seneste position',
  memberPosition: '{{name}}, seneste position',
  destination: 'Destination',
  veryClose: 'Helt tæt på dig',
  nearPlace: 'Ved {{place}}',
  distanceFromPlace: '{{distance}} fra {{place}}',
  live: 'Live',
  accuracyAndAge: 'Inden for {{accuracy}} · {{age}}',
  stalePosition: 'Seneste position {{age}}, inden for {{accuracy}}',
};
