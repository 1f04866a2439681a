import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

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

/** Call it before rendering. The returned function presses Android's back button. */
export function installBackButton() {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  // The newest listener that returns true consumes the press.
  return () =>
    act(() => {
      [...listeners].reverse().some((listener) => listener({} as never));
    });
}
