import { parseCaptureTime } from '../../src/domain/captureTime';

test.each(['2027:01:08 14:03:59', '2027:01:08 14:03:59\0'])('converts the EXIF time %j', (value) => {
  expect(parseCaptureTime(value)).toBe('2027-01-08T14:03:59Z');
});

test.each([undefined, 1799416800, '', '0000:00:00 00:00:00', '    :  :     :  :  ', '2027:02:30 10:00:00'])(
  'returns null for %j',
  (value) => {
    expect(parseCaptureTime(value)).toBeNull();
  },
);
