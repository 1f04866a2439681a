import { matchesSearch } from '../../src/domain/textSearch';

test.each([
  ['LEVIS', true],
  ['delave jean', true],
  ['', true],
  ['levis black', false],
])('the search %j gives %s', (search, expected) => {
  expect(matchesSearch("Jean Levi's délavé", search)).toBe(expected);
});
