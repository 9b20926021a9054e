export const walk = {
  mapPin: 'Pin on the map',
  expectedAt: 'Expected {{time}}',
  expectedOn: 'Was expected {{time}}',
  followerCount: '{{count}} in your circle',
  nobodyFollows: {
    title: 'Nobody follows this walk',
    detail: 'Add someone under Circle',
  },
  status: {
    active: 'Walking now',
    alarm: 'Needs help',
    contactLost: 'Contact lost',
    overdue: 'Overdue',
    arrived: 'Arrived',
    ended: 'Not confirmed safe',
  },
  tile: {
    emptyCircleDetail: 'Nobody follows yet',
    startDetail: 'Your circle follows',
    nameAndOthers: '{{name}} +{{count}}',
  },
  search: {
    label: 'Address or place',
    clear: 'Clear the destination',
    emptyTitle: 'No place found',
    emptyMessage: 'Check the spelling, or clear the search and tap the map.',
    emptyMessageWithoutMap: 'Check the spelling, or try a street nearby.',
    resultCount_one: '1 place found',
    resultCount_other: '{{count}} places found',
    unknownNumber:
      'Number {{number}} was not found, so the street is shown. Tap the map for the exact spot.',
    unknownNumberWithoutMap:
      'Number {{number}} was not found, so the street is shown.',
  },
  setup: {
    title: 'Walk home',
    promptTitle: 'Where are you going?',
    promptMessage:
      'Search for an address, or tap the map. Your circle can follow you until you arrive.',
    promptMessageWithoutMap:
      'Search for an address. Your circle can follow you until you arrive.',
    home: 'Home',
    saveHome: 'Save as Home',
    forgetHome: 'Remove as Home',
    selected: 'Destination: {{place}}',
    findingRoute: 'Finding a route',
    distance: '{{distance}} on foot',
    estimatedDistance: 'Estimate: about {{distance}}',
    estimated:
      'Bavn has no street route here, so the time is an estimate. You can change it below.',
    noRoute:
      'Without your position and a connection, Bavn cannot time the walk. Set the time below.',
    tooFar:
      'That is more than 12 hours on foot. Choose a closer place, or change the time.',
    followers: '{{names}} can follow',
    start: 'Start',
    notStarted: 'The start is not confirmed',
  },
  times: {
    title: 'Time and buffer',
    arrival: 'There at about {{time}}',
    bufferValue: '{{minutes}} min buffer',
    circleTold: 'circle told {{time}}',
    overdueFrom: 'overdue {{time}}',
    duration: 'Walking time',
    buffer: 'Buffer',
    bufferDetail: 'You are overdue after {{time}}',
    decrease: '{{label}}: {{minutes}} minutes less',
    increase: '{{label}}: {{minutes}} minutes more',
  },
  active: {
    title: 'Your walk',
    announcement: 'Your walk is running. You are expected at {{time}}.',
    remaining: '{{duration}} left',
    late: '{{duration}} late',
    progress: 'Progress along the route',
    sharedWith: 'Shared with {{names}}',
    positionSent: 'Position sent {{age}}',
    positionStale: 'Position last sent {{age}}',
    noPositionSent: 'No position sent yet',
    overdue:
      'You are overdue, and Bavn has sent word to your circle. Add time or end the walk if you are fine.',
    overdueAlone: 'You are overdue. Your circle is empty, so nobody is told.',
    offline:
      'No connection. The walk is still running, and your positions are sent when you are back online.',
    extend: '+{{minutes}} min',
    arrive: 'I’ve arrived',
  },
  pin: {
    title: 'Enter your PIN',
    offline: 'Bavn cannot be reached. The walk is still running.',
    arrive: {
      message: 'This ends the walk and stops sharing your position.',
      submit: 'End walk',
    },
    extend: {
      message: 'This moves the time at which you are overdue.',
      submit: 'Add {{minutes}} minutes',
    },
  },
  follow: {
    title: 'Follow walk',
    destination: 'To {{place}}',
    distanceLeft: '{{distance}} from the last position',
    battery: 'Battery at {{percent}} %',
    batteryWas: 'Battery was at {{percent}} %',
    offline: 'You have no connection, so this may be out of date.',
    contactLost: 'No position has come for over 5 minutes.',
    overdue: 'No arrival has been confirmed.',
    ended: 'The walk ended after 24 hours without contact.',
    advice:
      'Try calling. If you fear for their safety, call 112 and read out the last position.',
    adviceWithoutPosition:
      'Try calling. If you fear for their safety, call 112.',
    openAlarm: 'See the alarm',
    unavailableTitle: 'This walk is not shared with you',
    unavailableMessage: 'Go back to see the walks that you can follow.',
  },
  result: {
    title: 'Walk, {{date}}',
    walker: {
      geofence: {
        title: 'You have arrived',
        body: 'Your phone reached the destination at {{time}}. The walk is no longer shared.',
      },
      pin: {
        title: 'Your walk has ended',
        body: 'You ended it with your PIN at {{time}}. The walk is no longer shared.',
      },
      unconfirmed: {
        title: 'Your walk ended without contact',
        body: 'No position came for 24 hours, so you are not confirmed safe. Let your circle know how you are.',
      },
    },
    follower: {
      geofence: {
        title: '{{name}} has arrived',
        body: 'Their phone reached the destination at {{time}}.',
      },
      pin: {
        title: '{{name}} has confirmed arrival',
        body: 'They ended the walk with their PIN at {{time}}.',
      },
      unconfirmed: {
        title: '{{name}} is not confirmed safe',
        body: 'The walk ended after 24 hours without contact.',
      },
    },
  },
  notification: {
    started: {
      title: '{{name}} has started a walk',
      body: 'Started at {{time}}. Open Bavn to follow it.',
    },
    overdue: {
      title: '{{name}} is overdue',
      body: 'No arrival was confirmed by {{time}}. Open Bavn to see the walk.',
    },
    ownOverdue: {
      title: 'Your walk is overdue',
      body: 'Open Bavn to add time or end it.',
    },
    extended: {
      title: '{{name}} has added time',
      body: 'They entered their PIN at {{time}} and are no longer overdue.',
    },
    contactLost: {
      title: '{{name}} is out of contact',
      body: 'At {{time}}, no position had come from their walk for 5 minutes.',
    },
    contactRestored: {
      title: '{{name}} is in contact again',
      body: 'Their phone sent a position at {{time}}.',
    },
  },
};
