import { useEffect, useState } from 'react';

interface StoredValue<Value> {
  getValue(): Promise<Value>;
  watch(onChange: (value: Value) => void): () => void;
}

/** Returns undefined until the first read completes. */
export function useStoredValue<Value>(storedValue: StoredValue<Value>): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    void storedValue.getValue().then(setValue);
    return storedValue.watch((newValue) => setValue(newValue));
  }, [storedValue]);

  return value;
}
