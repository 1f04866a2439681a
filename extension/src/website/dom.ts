/**
 * Resolves with the first truthy result of `getValue`. It observes mutations instead of polling, because the browser
 * throttles timers in a background tab.
 */
export function waitUntil<Value>(
  getValue: () => Value,
  description: string,
  timeoutMs: number,
): Promise<NonNullable<Value>> {
  return new Promise((resolve, reject) => {
    const observer = new MutationObserver(checkValue);
    const timer = setTimeout(() => {
      observer.disconnect();
      reject(new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`));
    }, timeoutMs);

    function checkValue(): void {
      const value = getValue();
      if (!value) return;
      observer.disconnect();
      clearTimeout(timer);
      resolve(value);
    }

    observer.observe(document, { subtree: true, childList: true, attributes: true, characterData: true });
    checkValue();
  });
}

/** React ignores a value set through the element's own setter, which it has replaced in order to track changes. */
export function setInputValue(input: HTMLElement, value: string): void {
  Object.getOwnPropertyDescriptor(Object.getPrototypeOf(input), 'value')?.set?.call(input, value);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

export function setInputFiles(input: HTMLInputElement, files: File[]): void {
  const transfer = new DataTransfer();
  for (const file of files) transfer.items.add(file);
  input.files = transfer.files;
  input.dispatchEvent(new Event('change', { bubbles: true }));
}
