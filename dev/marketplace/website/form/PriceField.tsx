import { useState, type ReactElement } from 'react';

function formatAmount(amount: number): string {
  return amount.toLocaleString(navigator.language, { minimumFractionDigits: 2, useGrouping: false });
}

/** Accepts the locale's decimal separator only. */
function parseAmount(text: string): number | null {
  const separator = formatAmount(0).charAt(1);
  return new RegExp(`^\\d+([${separator}]\\d\\d?)?$`).test(text) ? Number(text.replace(separator, '.')) : null;
}

interface PriceFieldProps {
  initialAmount: number | null;
  onCommit: (amount: number | null) => void;
}

/** Commits on `focusout` only, and keeps displaying text that it could not store. */
export function PriceField({ initialAmount, onCommit }: PriceFieldProps): ReactElement {
  const [text, setText] = useState(initialAmount === null ? '' : formatAmount(initialAmount));
  return (
    <label>
      Price in €
      <input
        name="price"
        inputMode="decimal"
        placeholder={formatAmount(0)}
        value={text}
        onChange={(event) => setText(event.target.value)}
        onBlur={() => onCommit(parseAmount(text))}
      />
    </label>
  );
}
