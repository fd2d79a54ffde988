import { intersection } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

import { crossValidate } from './crossValidate';

const ROWS = range(40).map(id => ({ id, groupId: id % 13 }));
const getGroupId = (row: { groupId: number }) => row.groupId;

describe('crossValidate', () => {
  it('scores every row once', () => {
    const scoredIds = crossValidate(ROWS, getGroupId, (_fitRows, testRows) =>
      testRows.map(row => row.id),
    );

    expect(scoredIds.sort((first, second) => first - second)).toEqual(range(40));
  });

  it('never fits on a group that it scores', () => {
    const sharedGroupIds = crossValidate(ROWS, getGroupId, (fitRows, testRows) =>
      intersection(fitRows.map(getGroupId), testRows.map(getGroupId)),
    );

    expect(sharedGroupIds).toEqual([]);
  });
});
