export const map = {
  recenter: 'Re-centre the map',
  openInMaps: 'Open in maps',
  openFailed: 'No map app could be opened.',
  noPosition: 'No position yet',
  veryClose: 'Very close to you',
  nearPlace: 'Near {{place}}',
  distanceFromPlace: '{{distance}} from {{place}}',
  live: 'Live',
  accuracyAndAge: 'Within {{accuracy}} · {{age}}',
  stalePosition: 'Last position {{age}}, within {{accuracy}}',
};
