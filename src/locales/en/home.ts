export const home = {
  title: 'Home',
  setUpRace: 'Set up race',
  setUpRaceHint: 'Splits and timer',
  logRace: 'Log a race',
  logRaceHint: 'Type or paste',
  countdown: {
    days_one: 'day',
    days_other: 'days',
    upcoming: 'Race day',
    today: 'Race day is here',
    noRace: 'Your next race',
    noRaceHint: 'Add its date to start the countdown.',
    setDate: 'Pick a date',
    setTarget: 'Set a target time',
    target: 'Target',
  },
} as const;
