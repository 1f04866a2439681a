import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** A label above a form control, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="fieldLabel" color="secondaryText">
        {label}
      </AppText>
      {children}
      {!!error && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}
