export const history = {
  title: 'History',
  raceCount_one: '{{count, number}} race',
  raceCount_other: '{{count, number}} races',
  logRace: 'Log a race',
  setUpRace: 'Set up a race',
  allDivisions: 'All',
  personalBestBadge: 'PB',

  empty: {
    title: 'No races yet',
    message: 'Log a past race or time your next one, and your trend starts here.',
  },
  emptyDivision: {
    title: 'No {{division}} races',
    message: 'Log one and it will show up here.',
  },

  locked: {
    title_one: '{{count, number}} older race locked',
    title_other: '{{count, number}} older races locked',
    message: 'Stored safely',
    action: 'Unlock',
  },

  trend: {
    metricLabel: 'Trend for',
    finish: 'Finish',
    personalBest: '{{category}} personal best',
    stationBest: '{{station}} best',
    change: '{{change}} since {{date}}',
    target: 'Target',
    best: 'PB',
    chartLabel_one: 'Trend chart of {{count}} race: {{last}}',
    chartLabel_other: 'Trend chart of {{count}} races, from {{first}} to {{last}}',
    onePoint: 'One more race draws your trend.',
    noPoints: 'Your races here have no time for this yet.',
    lockedPoints: 'Unlock your older races to see this trend.',
  },
} as const;
