import { formatDuration, formatSignedDuration } from './formatDuration';

it('rounds before formatting, so seconds never read 60', () => {
  expect(formatDuration(359.6)).toBe('6:00');
});

it('adds an hours field from one hour', () => {
  expect(formatDuration(3600)).toBe('1:00:00');
});

it('uses a true minus sign for a negative difference', () => {
  expect(formatSignedDuration(-170)).toBe('\u22122:50');
});

it('gives no sign to a difference that rounds to zero', () => {
  expect(formatSignedDuration(-0.4)).toBe('0:00');
});
