import fc from 'fast-check';

import { formatDuration } from './formatDuration';
import { parseDuration, parseFinishTime } from './parseDuration';

const anyDurationSec = fc.integer({ min: 0, max: 24 * 3600 });

describe('parseDuration', () => {
  it.each(['430', '4:30', '4.30', '4,30', '00:04:30', ' 4 : 30 ', '４：３０'])(
    'reads %p as 4:30',
    text => expect(parseDuration(text)).toBe(270),
  );

  it.each(['13210', '1:32:10', '1.32.10', '92:10'])('reads %p as 1:32:10', text =>
    expect(parseDuration(text)).toBe(5530),
  );

  it('rounds a fraction after a colon to the nearest second', () => {
    expect(parseDuration('53:47.18')).toBe(3227);
    expect(parseDuration('4:59,6')).toBe(300);
  });

  it.each(['', '4:75', '475', '1:60:00', '4.5', '-4:30', '4:30:', '1e3', 'fast', '1:00:00:00'])(
    'refuses %p',
    text => expect(parseDuration(text)).toBeNull(),
  );

  it('reads back any formatted duration', () => {
    fc.assert(fc.property(anyDurationSec, sec => parseDuration(formatDuration(sec)) === sec));
  });

  it('reads any formatted duration typed without colons', () => {
    fc.assert(
      fc.property(
        anyDurationSec,
        sec => parseDuration(formatDuration(sec).replaceAll(':', '')) === sec,
      ),
    );
  });
});

describe('parseFinishTime', () => {
  it.each(['1:30', '130', '1.30', '90', '90:00', '1:30:00', '13000'])('reads %p as 1:30:00', text =>
    expect(parseFinishTime(text)).toBe(5400),
  );

  it('reads 58:30 as minutes and seconds', () => {
    expect(parseFinishTime('58:30')).toBe(3510);
  });

  it('keeps an explicit hours field', () => {
    expect(parseFinishTime('00:01:30')).toBe(90);
  });
});
