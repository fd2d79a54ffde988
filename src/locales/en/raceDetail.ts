export const raceDetail = {
  finishTime: 'Finish time',
  elapsedTime: 'Time recorded',
  vsPersonalBest: 'vs personal best',
  vsTarget: 'vs target',
  newPersonalBest: 'New personal best',
  firstResult: 'First result',
  incomplete: 'Incomplete',
  notCounted: 'Doesn’t count for your personal best or prediction.',
  faster: '{{time}} faster',
  slower: '{{time}} slower',
  level: 'level',

  lastRace: {
    title: 'Last race',
    newPersonalBest: '{{delta}} · PB',
    delta: '{{delta}} vs PB',
    emptyMessage: 'Log one to see where the time goes.',
    emptyValue: 'None yet',
  },

  cohort: {
    source: '{{cohort}} in {{division}}, from {{resultCount, number}} results.',
  },

  timeline: {
    label: 'Race timeline',
    hint: 'Tap the bar to see a segment',
    previous: 'Previous segment',
    next: 'Next segment',
    clock: 'Clock {{time}}',
  },

  tabs: { label: 'Analysis', splits: 'Splits', weaknesses: 'Weaknesses', benchmarks: 'Benchmarks' },

  splits: {
    segment: 'Segment',
    split: 'Split',
    vsBest: 'vs best',
    clock: 'Clock',
    teammate: 'Teammate',
    untimed: 'Not timed',
    estimated: 'Estimated',
    best: 'PB',
    bestNote: 'Each split is compared with your best for that segment in earlier races.',
    lastRoundNote:
      'As in official results, comparisons count the last transition inside run 8 and wall balls.',
    estimatedNote: 'Estimated splits never set a best and are left out of comparisons.',
  },

  noSplits: {
    title: 'No splits for this race',
    message: 'Add them to see your timeline and where the time went.',
  },

  weaknesses: {
    referenceLabel: 'Compare with',
    references: { ageGroup: 'Age group', finishTime: 'Same finish time' },
    lossesTitle: 'Where the time went',
    gainsTitle: 'Where you gained',
    total: '{{time}} in all',
    noLosses: {
      ageGroup: 'You matched or beat your age group on every run and station.',
      finishTime: 'No run or station stands out. You raced this one evenly.',
    },
    finishTimeSource: 'Compared with athletes in your division who finish in about {{time}}.',
    nothingToCompare: 'This race has no timed run or station to compare.',
    venueNote: 'Its length varies by venue.',
  },

  benchmarks: {
    percentile: 'Faster than {{percent}}%',
    percentileCohort: '{{cohort}} · {{division}} · {{resultCount, number}}\u00a0results',
    faster: 'Faster',
    slower: 'Slower',
    ageGroup: 'Your age group',
    widerGroup: 'Wider group',
    bandNote: 'The band holds the middle half of results. Differences are to the typical time.',
    rowLabel: '{{segment}}, {{time}}, {{difference}}, typical time {{median}}',
  },

  fatigue: {
    title: 'Run fatigue',
    typical: 'Typical',
    percent: '{{sign}}{{value}}%',
    explanation:
      'Your last four runs against your first four. The lines mark typical times. Runs 1 and 8 vary in length by venue.',
    chartLabel: 'Run by run: {{times}}',
  },

  menu: {
    open: 'Race options',
    edit: 'Edit',
    paste: 'Paste official result',
    pasteHint: 'Replaces the splits and keeps your heart rate',
    fixSplits: 'Fix splits',
    share: 'Share',
    delete: 'Delete race',
  },

  delete: {
    title: 'Delete this race?',
    message: '{{name}} and its splits will be removed. You can’t undo this.',
    failed: 'The race wasn’t deleted. Try again.',
    done: 'Race deleted',
  },

  locked: {
    title: 'Saved, but locked',
    message:
      'Without Plus you can open your {{count}} latest races. Older ones stay in your personal bests and your\u00a0export.',
  },
  missing: {
    title: 'This race is gone',
    message: 'It was deleted here or on another device.',
    action: 'Go back',
  },
} as const;
