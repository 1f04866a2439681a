import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** FlashList and debounced inputs render from timers. Fake ones fire only while the test waits, inside act(). */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
