const nativeOnlyPackages = [
  '@bugsnag/react-native',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/(geolocation|netinfo)',
  '@sayem314/react-native-keep-awake',
  'react-native-(audio-api|device-info|get-random-values|haptic-feedback)',
  'react-native-(inappbrowser-reborn|keychain|maps|permissions|share|tts)',
  'react-native-(config|nitro-image|nitro-modules|video|vision-camera|zip-archive)',
];

module.exports = {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'native-libraries-only-in-device',
      severity: 'error',
      from: { pathNot: '^app/src/device/' },
      to: { path: nativeOnlyPackages.map(name => `node_modules/${name}/`) },
    },
    {
      name: 'device-only-from-entries',
      severity: 'error',
      from: { pathNot: ['^app/src/device/', '^app/index.js$', '^dev/phone/'] },
      to: { path: '^app/src/device/' },
    },
    {
      name: 'no-dev-code-in-release',
      severity: 'error',
      from: { path: '^(app|server|protocol)/' },
      to: { path: ['^(dev|e2e|bench)/', '^(app|server|protocol)/test/'] },
    },
    {
      name: 'workspaces-share-only-protocol',
      severity: 'error',
      from: { path: '^(app|server|protocol)/' },
      to: { path: '^(app|server)/', pathNot: '^$1/' },
    },
    {
      name: 'client-logic-has-no-ui',
      comment: 'The fault drill runs this code in Node.',
      severity: 'error',
      from: { path: '^app/src/(api|i18n|services|store)/' },
      to: {
        path: [
          '^app/src/(components|hooks|navigation|screens|theme)/',
          'node_modules/(react-native|@react-navigation)',
        ],
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(dist|\\.cache)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
