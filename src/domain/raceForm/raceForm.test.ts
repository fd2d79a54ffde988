import fc from 'fast-check';

import { buildProfile, buildRace } from '../../../dev/samples/sampleRecords';
import { COURSE, sumByKind } from '../course/course';
import { raceSchema } from '../schemas/race';
import { buildRaceFromForm } from './buildRaceFromForm';
import { getNewRaceValues, getPastedValues, getStoredRaceValues } from './raceFormValues';
import { hasTotalMismatch, listRaceFormIssues } from './validateRaceForm';

const NEW_RACE = { id: 'race-1', createdAt: 1 };
const PASTED_TIMES = {
  runDurationsSec: Array(8).fill(300),
  stationDurationsSec: Array(8).fill(250),
  transitionTotalSec: 400,
  totalSec: 4792,
};

/** 16 splits of 5:00, which sum to 1:20:00. */
const createValues = (overrides = {}) => ({
  ...getNewRaceValues(buildProfile(), '2027-01-11'),
  splitTexts: COURSE.map(({ kind }) => (kind === 'transition' ? '' : '500')),
  ...overrides,
});
const withSplit = (values, index, text) => ({
  ...values,
  splitTexts: values.splitTexts.with(index, text),
});
const buildNewRace = values => buildRaceFromForm(values, NEW_RACE, 'male');
const sumTransitions = race =>
  sumByKind(race.segments.map(segment => segment.durationSec)).transition;

const editRace = (race, editValues) =>
  buildRaceFromForm(editValues(getStoredRaceValues(race)), race, 'male');

const createRelayValues = (overrides = {}, roundIndexes = [0, 1]) =>
  createValues({
    division: 'relay',
    assignedSegments: COURSE.map(({ roundIndex }) => roundIndexes.includes(roundIndex)),
    splitTexts: COURSE.map(({ kind, roundIndex }) =>
      kind !== 'transition' && roundIndexes.includes(roundIndex) ? '400' : '',
    ),
    totalText: '1:15',
    ...overrides,
  });

describe('listRaceFormIssues', () => {
  it('accepts 16 splits without transitions or a total', () => {
    expect(listRaceFormIssues(createValues(), null)).toEqual([]);
  });

  it.each(['', '9', '30:01', '4:75'])('refuses the split %p', text => {
    expect(listRaceFormIssues(withSplit(createValues(), 5, text), null)).toEqual([
      { path: ['splitTexts', 5], message: 'segmentTime' },
    ]);
  });

  it('refuses splits that sum to under 40 minutes', () => {
    const splitTexts = COURSE.map(({ kind }) => (kind === 'transition' ? '' : '100'));
    expect(listRaceFormIssues(createValues({ splitTexts }), null)).toEqual([
      { path: ['totalText'], message: 'sumOutOfRange' },
    ]);
  });

  it.each(['', '39:59', '4:00:01'])('refuses %p as the only total', totalText => {
    expect(listRaceFormIssues(createValues({ hasSplits: false, totalText }), null)).toEqual([
      { path: ['totalText'], message: 'finishTime' },
    ]);
  });

  it('accepts a relay without the teammates’ splits', () => {
    expect(listRaceFormIssues(createRelayValues(), null)).toEqual([]);
  });

  it('requires the team’s total for a relay without the teammates’ splits', () => {
    expect(listRaceFormIssues(createRelayValues({ totalText: '' }), null)).toEqual([
      { path: ['totalText'], message: 'finishTime' },
    ]);
  });

  it('lets an incomplete race be renamed without fixing its times', () => {
    const race = buildRace({ complete: false, segmentOverrides: { 2: { durationSec: 3 } } });
    expect(listRaceFormIssues({ ...getStoredRaceValues(race), name: 'Oslo' }, race)).toEqual([]);
  });
});

describe('hasTotalMismatch', () => {
  it('accepts parts that exceed the total by 30 s', () => {
    expect(hasTotalMismatch(createValues({ transitionTotalText: '600', totalText: '12530' }))).toBe(
      false,
    );
  });

  it('reports parts that exceed the total by 31 s', () => {
    expect(hasTotalMismatch(createValues({ transitionTotalText: '600', totalText: '12529' }))).toBe(
      true,
    );
  });
});

describe('buildRaceFromForm', () => {
  it('keeps the official total over the sum of the parts', () => {
    expect(
      buildNewRace(createValues({ transitionTotalText: '600', totalText: '12552' })).totalSec,
    ).toBe(5152);
  });

  it('marks spread transitions as estimated', () => {
    const { segments } = buildNewRace(createValues({ transitionTotalText: '600' }));
    expect(segments.map(segment => segment.isEstimated)).toEqual(
      COURSE.map(({ kind }) => kind === 'transition'),
    );
  });

  it('gives the transitions what the total leaves over', () => {
    expect(sumTransitions(buildNewRace(createValues({ totalText: '1:27' })))).toBe(420);
  });

  it('spreads any combined transition time without losing a second', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 59 }), minutes => {
        const race = buildNewRace(createValues({ transitionTotalText: `${minutes}:07` }));
        expect(sumTransitions(race)).toBe(minutes * 60 + 7);
      }),
    );
  });

  it('builds a race that the storage schema accepts', () => {
    const race = { ...buildNewRace(createRelayValues()), updatedAt: 1, deletedAt: null };
    expect(raceSchema.parse(race)).toEqual(race);
  });

  it('changes only the edited segment of a stored race', () => {
    const race = buildRace({ segmentOverrides: { 1: { entrySec: 18, exitSec: 20 } } });
    expect(editRace(race, values => withSplit(values, 2, '450')).segments).toEqual(
      race.segments.with(2, { ...race.segments[2], durationSec: 290 }),
    );
  });

  it('keeps the heart rate when an official result replaces live splits', () => {
    const race = buildRace({
      source: 'live',
      segmentOverrides: { 2: { avgHr: 171, isEstimated: true } },
    });
    const { segments } = editRace(race, values => ({
      ...values,
      ...getPastedValues(PASTED_TIMES, race),
    }));
    expect(segments[2]).toMatchObject({ durationSec: 250, avgHr: 171, isEstimated: false });
  });

  it('keeps a stored split that the paste lacks', () => {
    const race = buildRace({ source: 'live' });
    const times = { ...PASTED_TIMES, stationDurationsSec: [null, ...Array(7).fill(250)] };
    const { segments } = editRace(race, values => ({ ...values, ...getPastedValues(times, race) }));
    expect(segments[2].durationSec).toBe(race.segments[2].durationSec);
  });

  it('keeps the total of a live race when a split is edited', () => {
    const race = buildRace({ source: 'live' });
    expect(editRace(race, values => withSplit(values, 2, '450')).totalSec).toBe(race.totalSec);
  });

  it('keeps the times of an "Only total" race that is renamed', () => {
    const race = buildRace({ segments: [] });
    expect(editRace(race, values => ({ ...values, name: 'Oslo' }))).toEqual({
      ...race,
      name: 'Oslo',
    });
  });

  it.each([[[0, 1]], [[7]]])('gives a relay’s transition time to the timed rounds %p', rounds => {
    const { segments } = buildNewRace(createRelayValues({ transitionTotalText: '200' }, rounds));
    const ownDurationsSec = segments.map(segment => (segment.assigned ? segment.durationSec : 0));
    expect(sumByKind(ownDurationsSec).transition).toBe(120);
  });

  it('keeps a race that ended during wall balls incomplete when an earlier split is edited', () => {
    const race = buildRace({ source: 'live', complete: false });
    expect(editRace(race, values => withSplit(values, 2, '450')).complete).toBe(false);
  });

  it('completes a race that ended during wall balls when their time is typed', () => {
    const race = buildRace({ source: 'live', complete: false });
    expect(editRace(race, values => withSplit(values, 23, '900')).complete).toBe(true);
  });

  it('completes a race whose only invalid split is corrected', () => {
    const race = buildRace({ complete: false, segmentOverrides: { 2: { durationSec: 3 } } });
    expect(editRace(race, values => withSplit(values, 2, '440')).complete).toBe(true);
  });
});
