export const raceSetup = {
  title: 'Race setup',
  target: {
    label: 'Target time',
    hint: 'Type digits only: 13000 is 1:30:00.',
    decrease: 'One minute faster',
    increase: 'One minute slower',
    reference: {
      population: 'Typical finish {{time}}',
      personal: 'Predicted {{time}}',
    },
  },
  averageRunPace: 'Average run pace {{pace}}',
  tune: {
    title: 'Tune to my splits',
    available_one: 'Stations follow your last race',
    available_other: 'Stations follow your last {{count}} races',
    locked: 'Plan for your strengths',
    unlock: 'Unlock',
    noRaces: 'Needs one {{category}} race with splits',
    logRace: 'Log one',
  },
  splits: {
    title: 'Even-effort splits',
    tunedTitle: 'Your tuned splits',
    split: 'Split',
    clock: 'Clock',
    row: '{{segment}}, {{split}}, clock {{clock}}',
    teammateRow: '{{segment}}, teammate, {{split}}, clock {{clock}}',
    source:
      'Built from the finishers closest to your target among {{count, number}} real {{division}} results. Each transition covers both the way into the zone and the way out.',
  },
  start: 'Start on phone',
  saveFailed: 'Your splits didn’t save. Check that your phone has free space.',
} as const;
