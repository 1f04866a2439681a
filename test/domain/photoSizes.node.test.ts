import { getVariantSize } from '../../src/domain/photoSizes';

test.each([
  ['landscape', { width: 4032, height: 3024 }, { width: 2048, height: 1536 }],
  ['portrait', { width: 3024, height: 4032 }, { width: 1536, height: 2048 }],
])('limits the longest side of a %s upload to 2048 pixels', (_orientation, size, expected) => {
  expect(getVariantSize(size, 'upload')).toEqual(expected);
});

test('does not enlarge a small photo', () => {
  expect(getVariantSize({ width: 800, height: 600 }, 'upload')).toEqual({ width: 800, height: 600 });
});
