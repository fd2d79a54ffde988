export const onboarding = {
  appName: 'Splitline',
  progress: 'Step {{step}} of {{stepCount}}',
  returning: 'Used Splitline before?',
  finish: 'Get started',
  athlete: {
    title: 'Own every split',
    subtitle: 'Pace, time and study your race. First, tell us who to compare you with.',
  },
  division: {
    title: 'How do you race?',
    subtitle: 'Splits come from your division’s results.',
    descriptions: {
      open: 'Solo, standard weights',
      pro: 'Solo, heavier weights',
      doubles: 'Two share the work',
      relay: 'Four take turns',
    },
  },
  goal: {
    title: 'Got a race booked?',
    typicalFinish: 'A typical finish for you',
    target: 'Your target',
    subtitle: 'Both are optional, and you can change them later.',
  },
} as const;
