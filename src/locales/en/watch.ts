export const watch = {
  raceTitle: 'Race',
  send: 'Send to watch',
  start: 'Start on watch',
  workoutSaved: 'Your watch workout is saved.',
  sheet: {
    notPaired: {
      title: 'No Apple Watch paired',
      message: 'Pair one in the Watch app on your iPhone. Until then, you can start on your phone.',
    },
    notInstalled: {
      title: 'Add Splitline to your watch',
      message:
        'Open the Watch app on your iPhone, scroll to Available Apps and tap Install beside Splitline.',
    },
    waiting: {
      title: 'Waiting for your watch',
      message: 'Keep it nearby and open Splitline on it. You can close this while you wait.',
    },
    failed: {
      title: 'That didn’t reach your watch',
      message: 'Check that your watch is on and nearby, then try again.',
    },
    raceReceived: {
      title: 'Ready on your watch',
      message: 'Open Splitline on your watch and tap Race. It works without your phone.',
    },
    sessionReceived: {
      title: 'It’s on your watch',
      message: 'If the countdown hasn’t started, open Splitline on your watch and tap the session.',
    },
  },
  targets: {
    title: 'Add your targets',
    message: 'Your watch times every split for free. Plus shows if you’re ahead or behind.',
  },
  mirror: {
    title: 'On your watch',
    live: 'Live',
    paused: 'Paused',
    finished: 'Finished',
    lostTitle: 'Connection lost',
    lostMessage: 'Your watch keeps timing. These are its last numbers.',
    emptyTitle: 'Nothing is running on your watch',
    emptyMessage: 'Start a race or a session on your watch to follow it here.',
  },
  card: {
    live: 'Live on your watch',
    paused: 'Paused on your watch',
    finished: 'Finished on your watch',
    lost: 'Watch out of range',
  },
  problems: {
    unknownVersion: {
      title: 'Update Splitline',
      message:
        'Your watch sent something that this version can’t read. It’s kept safe. Update Splitline on your phone and your watch to open it.',
    },
    invalid: {
      title: 'Can’t read something from your watch',
      message: 'It’s kept on this phone, and Splitline tries again after each update.',
    },
    storeFailed: {
      title: 'A result from your watch isn’t saved yet',
      message: 'Nothing is lost. Check that your phone has free space, then try again.',
    },
  },
  hide: 'Hide for now',
} as const;
