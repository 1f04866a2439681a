import { parseHashtags } from '../../src/domain/hashtags';

test.each([
  ['#denim #y2k', ['denim', 'y2k']],
  ['denim, y2k;größe', ['denim', 'y2k', 'größe']],
  ['#denim#y2k\n#denim', ['denim', 'y2k']],
  [' # ', []],
])('parses %j', (text, hashtags) => {
  expect(parseHashtags(text)).toEqual({ hashtags, hasExcess: false });
});

test('keeps the first five hashtags and reports the excess', () => {
  expect(parseHashtags('a b c d e f')).toEqual({ hashtags: ['a', 'b', 'c', 'd', 'e'], hasExcess: true });
});
