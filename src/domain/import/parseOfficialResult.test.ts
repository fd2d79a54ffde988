import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import expectedResults from './fixtures/expected.json';
import { parseOfficialResult } from './parseOfficialResult';

const readFixture = name => readFileSync(path.join(__dirname, 'fixtures', name), 'utf8');

const TEXT_FORMS = {
  'as copied': text => text,
  'with spaces for tabs': text => text.replaceAll('\t', ' '),
  'with non-breaking spaces': text => text.replace(/[\t ]/g, '\u00a0'),
  'with CRLF and a byte-order mark': text => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  'in upper case': text => text.toUpperCase(),
  'with blank lines': text => text.replaceAll('\n', '\n\n\n'),
  'on one line': text => text.replaceAll('\n', ' '),
  'as comma-separated values': text => text.replaceAll('\t', ','),
  'without leading zeros': text => text.replace(/\b00:0?(?=\d+:)/g, ''),
  'with hundredths': text => text.replace(/\d\d:\d\d:\d\d/g, '$&.18'),
  'with short labels': text => text.replaceAll('Running', 'Run').replace(/\b(2x)?\d+m /g, ''),
};

describe.each(Object.entries(expectedResults))('%s', (name, expected) => {
  it.each(Object.entries(TEXT_FORMS))('gives its expected values %s', (_form, transform) => {
    expect(parseOfficialResult(transform(readFixture(name)))).toMatchObject(expected);
  });
});

it('fills in the other splits when one is missing', () => {
  expect(parseOfficialResult(readFixture('missing_station.txt'))).toMatchObject({
    stationDurationsSec: [316, 131, 348, 513, null, 164, 314, 396],
  });
});

it('does not take the next row’s time for a split without one', () => {
  const text = readFixture('tab_separated.txt').replace('00:04:52', '–');
  expect(parseOfficialResult(text)).toMatchObject({ ok: false, missingSegments: ['row'] });
});

it('derives the transitions from the total when the Roxzone row is absent', () => {
  const text = readFixture('tab_separated.txt').replace(/Roxzone.*\n/, '');
  expect(parseOfficialResult(text)).toMatchObject({ ok: true, transitionTotalSec: 510 });
});

it('ignores the time of day in the replay’s total row', () => {
  const text = `${readFixture('full_page.txt')}Total time\t10:04:05\t01:14:05\t06:38`;
  expect(parseOfficialResult(text)).toMatchObject({ ok: true, totalSec: 4445 });
});

it('gives the same result for the rows in any order', () => {
  const lines = readFixture('tab_separated.txt').trim().split('\n');
  fc.assert(
    fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), shuffledLines => {
      expect(parseOfficialResult(shuffledLines.join('\n'))).toMatchObject(
        expectedResults['tab_separated.txt'],
      );
    }),
  );
});

it('refuses two results in one paste', () => {
  const text = readFixture('tab_separated.txt') + readFixture('full_page.txt');
  expect(parseOfficialResult(text)).toMatchObject({ ok: false, reason: 'severalResults' });
});

it('refuses a table whose times precede their labels', () => {
  const text = readFixture('runs_first_older_labels.txt').replace(/^(.*)\t(.*)$/gm, '$2\t$1');
  expect(parseOfficialResult(text)).toMatchObject({ ok: false, reason: 'timesBeforeLabels' });
});

it('refuses unrelated text that mentions times', () => {
  const text = 'Tomorrow 10:30: row 4:30, then run 1 5:00. Dinner at 19:00.';
  expect(parseOfficialResult(text)).toMatchObject({ ok: false, reason: 'notAResult' });
});

it('never reads arbitrary text as a race', () => {
  fc.assert(fc.property(fc.string({ unit: 'binary' }), text => !parseOfficialResult(text).ok));
});

it('refuses a paste over 100 KB', () => {
  const text = readFixture('tab_separated.txt') + 'é'.repeat(52_000);
  expect(parseOfficialResult(text)).toMatchObject({ ok: false, reason: 'tooLarge' });
});
