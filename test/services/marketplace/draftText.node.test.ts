import fc from 'fast-check';

import { appendHashtags, findTitleError, MAX_DESCRIPTION_LENGTH } from '../../../src/services/marketplace/draftText';

test.each([
  ['H&M navy T-shirt, size XXL', undefined],
  [' Top  ', 'tooShort'],
  ['a'.repeat(101), 'tooLong'],
  ['Robe ÉTÉ ZARA', 'tooManyCapitals'],
  ['Lovely top!?!', 'tooManySymbols'],
])('findTitleError(%j) is %s', (title, expectedError) => {
  expect(findTitleError(title)).toBe(expectedError);
});

test('a hashtag that does not fit is dropped whole', () => {
  const description = 'a'.repeat(MAX_DESCRIPTION_LENGTH - 8);
  expect(appendHashtags(description, ['sustainable', 'zara'])).toBe(`${description}\n\n#zara`);
});

test('hashtags neither shorten a description nor take it over the limit', () => {
  const lengths = fc.integer({ min: MAX_DESCRIPTION_LENGTH - 60, max: MAX_DESCRIPTION_LENGTH });
  const property = fc.property(lengths, fc.array(fc.string(), { maxLength: 5 }), (length, hashtags) => {
    const description = 'a'.repeat(length);
    const text = appendHashtags(description, hashtags);
    return text.startsWith(description) && text.length <= MAX_DESCRIPTION_LENGTH;
  });
  fc.assert(property, { seed: 1 });
});
