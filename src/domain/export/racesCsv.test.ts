import fc from 'fast-check';
import { parse } from 'papaparse';

import { buildRace } from '../../../dev/samples/sampleRecords';
import { encodeRacesCsv } from './racesCsv';

const readFirstRow = race => parse(encodeRacesCsv([race]), { header: true }).data[0];

it('writes each split in seconds under its segment’s name', () => {
  expect(readFirstRow(buildRace())).toMatchObject({ run_1_sec: '296', wall_balls_sec: '465' });
});

it('leaves the splits of an "Only total" race empty', () => {
  expect(readFirstRow(buildRace({ segments: [] }))).toMatchObject({
    total_sec: '5530',
    run_1_sec: '',
  });
});

it.each(['=1+1', '+49 Open', '@home', '=A1\nB'])('marks the name %p as text', name => {
  expect(readFirstRow(buildRace({ name })).name).toBe(`'${name}`);
});

it('keeps a name with a comma, quotes and an umlaut in one cell', () => {
  expect(readFirstRow(buildRace({ name: 'München, "Finale"' })).name).toBe('München, "Finale"');
});

it('keeps any name that is not a formula', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(readFirstRow(buildRace({ name: `A${text}` })).name).toBe(`A${text}`);
    }),
  );
});

it('starts with the byte-order mark that Excel needs for UTF-8', () => {
  expect(encodeRacesCsv([])).toMatch(/^\uFEFFdate,name,/);
});
