export const sensors = {
  title: 'Sensors and permissions',
  requestFailed: 'That didn’t work. Try again.',
  states: { undetermined: 'Set up', granted: 'Allowed', denied: 'Not allowed' },
  location: {
    title: 'Location',
    purpose: 'Pace and distance on runs',
    denied: 'The timer still works, without pace or distance',
  },
  bluetooth: {
    title: 'Bluetooth',
    purpose: 'Reads your heart-rate strap',
    denied: 'The timer still works, without heart rate',
  },
  health: {
    title: 'Apple Health',
    purpose: 'Saves the workouts you time',
    denied: 'Allow it in Privacy & Security, under Health',
  },
  notifications: {
    title: 'Notifications',
    purpose: 'Step alerts and reminders',
    denied: 'No step alerts or reminders',
  },
  strap: {
    title: 'Heart-rate strap',
    notPaired: 'Not paired',
    unnamed: 'Heart-rate sensor',
    search: 'Find my strap',
    searchAgain: 'Search again',
    searching: 'Searching…',
    nearby: 'Nearby straps',
    nearbyHint: 'In a busy gym, match the name to the code printed on your strap.',
    pair: 'Pair',
    forget: 'Forget this strap',
    pairedHint: 'It connects by itself when you start a race or workout on this phone.',
    connection: { connected: 'Connected', connecting: 'Connecting…', noContact: 'No skin contact' },
    wearHint: 'Wet the contacts and put the strap on. It wakes up when it feels your pulse.',
    status: {
      idle: {
        title: 'Train with heart rate',
        message:
          'Pair a Bluetooth chest strap to see your heart rate and zone in races and workouts. Put it on first, so that it wakes up.',
      },
      scanning: {
        title: 'Looking for your strap',
        message: 'Wet the contacts, put it on and keep your phone close.',
      },
      finished: {
        title: 'No strap found',
        message:
          'Check that you’re wearing it, and that it isn’t connected to a watch or another app.',
      },
      failed: {
        title: 'The search didn’t start',
        message: 'Turn Bluetooth off and on, then search again.',
      },
      off: {
        title: 'Bluetooth is off',
        message: 'Turn on Bluetooth to connect your strap.',
      },
      denied: {
        title: 'Bluetooth isn’t allowed',
        message:
          'Allow Splitline to use Bluetooth in Settings to connect a strap. The timer works without one.',
      },
      unsupported: {
        title: 'This phone can’t use a strap',
        message: 'It has no Bluetooth Low Energy. The timer works without heart rate.',
      },
    },
  },
} as const;
