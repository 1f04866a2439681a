import { useNavigation } from '@react-navigation/native';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../../src/components/Button';
import { ConfirmedActionRow } from '../../src/components/ConfirmedActionRow';
import { Sheet } from '../../src/components/Sheet';
import { SheetTextInput } from '../../src/components/SheetTextInput';
import { pressButton } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';
import { createTestServices } from '../support/testServices';

function SheetScreen() {
  const navigation = useNavigation();
  return (
    <Sheet isOpen title="Price" onClose={jest.fn()}>
      <Button label="Connect" onPress={() => navigation.navigate('MarketplaceConnect')} />
    </Sheet>
  );
}

function DialogScreen() {
  const dialog = { title: 'Delete it?', message: 'This is final.', confirmLabel: 'Yes' };
  return <ConfirmedActionRow icon="trash" label="Delete" dialog={dialog} runAction={() => new Promise(jest.fn())} />;
}

test('a sheet does not cover a screen that opens above its own', async () => {
  await renderScreen(SheetScreen, (await createTestServices()).services);

  await pressButton('Connect');

  expect(screen.queryByText('Price', { includeHiddenElements: true })).toBeNull();
});

test("a sheet's input keeps typed text while its value is still the previous one", async () => {
  render(<SheetTextInput aria-label="Floor" value="1" />);

  await userEvent.type(screen.getByLabelText('Floor'), '2');

  expect(screen.getByLabelText('Floor')).toHaveDisplayValue('12');
});

test("a sheet's input shows a new value", () => {
  render(<SheetTextInput aria-label="Percent" value="10" />);

  screen.rerender(<SheetTextInput aria-label="Percent" value="20" />);

  expect(screen.getByLabelText('Percent')).toHaveDisplayValue('20');
});

test("Android's back button leaves a dialog open while its action runs", async () => {
  await renderScreen(DialogScreen, (await createTestServices()).services);
  await pressButton('Delete');
  await pressButton('Yes');
  await screen.findByRole('button', { busy: true });

  fireEvent(screen.getByText('Delete it?'), 'requestClose');

  expect(screen.getByText('Delete it?')).toBeOnTheScreen();
});
