import { screen } from '@testing-library/react-native';

import type { Schemas } from '../../../src/services/api/types';
import { pressButton } from '../../support/interactions';
import { openEditor } from './support';

const READING: Schemas['LabelReading'] = {
  field: 'brand',
  value: 'Wrangler',
  isCertain: false,
  photoId: 'photo-2',
  region: { left: 0.2, top: 0.2, width: 0.5, height: 0.1, textQuarterTurns: 0 },
};

test.each([
  [1, { width: 47, height: 96, transform: [{ rotate: '-90deg' }] }],
  [2, { width: 96, height: 47, transform: [{ rotate: '-180deg' }] }],
  [undefined, { width: 96, height: 47, transform: [{ rotate: '0deg' }] }],
])('shows the crop upright when textQuarterTurns is %s', async (textQuarterTurns, expectedStyle) => {
  const region = { ...READING.region, textQuarterTurns } as Schemas['Region'];

  await openEditor({ labelReadings: [{ ...READING, region }] });

  expect(screen.getByTestId('label-crop')).toHaveStyle(expectedStyle);
});

test('fills in an uncertain reading with one tap', async () => {
  await openEditor({ brand: null, labelReadings: [READING] });

  await pressButton('Use Wrangler');

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Wrangler');
});

test('suggests the condition for a hang tag', async () => {
  await openEditor({ hasHangTag: true });

  await pressButton('Use New with tags');

  expect(screen.getByRole('radio', { name: 'New with tags' })).toBeChecked();
});

test.each([
  ['no label was legible', []],
  ['only the brand was read', [{ ...READING, isCertain: true }]],
])('offers to add a label photo when %s', async (_case, labelReadings) => {
  await openEditor({ labelReadings });

  expect(screen.getByRole('button', { name: 'Add a label photo' })).toBeVisible();
});
