import fc from 'fast-check';

import { parseHeartRateMeasurement } from './parseHeartRateMeasurement';

describe('parseHeartRateMeasurement', () => {
  it.each([
    ['an 8-bit value', [0x00, 150], 150],
    ['a 16-bit little-endian value', [0x01, 0x04, 0x01], 260],
    ['an 8-bit value followed by RR intervals', [0x16, 72, 0x41, 0x03], 72],
    ['lost skin contact as 0', [0x04, 150], 0],
    ['an empty packet as null', [], null],
    ['a truncated 16-bit value as null', [0x01, 150], null],
  ])('reads %s', (_title, bytes, expected) => {
    expect(parseHeartRateMeasurement(bytes)).toBe(expected);
  });

  it('returns null or a 16-bit integer for any packet', () => {
    fc.assert(
      fc.property(fc.uint8Array({ maxLength: 20 }), bytes => {
        const bpm = parseHeartRateMeasurement([...bytes]);
        return bpm === null || (Number.isInteger(bpm) && bpm >= 0 && bpm <= 0xffff);
      }),
    );
  });
});
