import { de } from '../../src/locales/de';
import { en } from '../../src/locales/en';
import { fr } from '../../src/locales/fr';

/** Replaces each text with the names of its placeholders. A singular form may spell out its count. */
function getPlaceholders(resource: object | string): unknown {
  if (typeof resource === 'string') return new Set(resource.match(/{{(?!count)\w+/g));
  return Object.fromEntries(Object.entries(resource).map(([key, value]) => [key, getPlaceholders(value as object)]));
}

test.each([
  ['French', fr],
  ['German', de],
])('%s has every English key with the same placeholders', (_language, resources) => {
  expect(getPlaceholders(resources)).toEqual(getPlaceholders(en));
});
