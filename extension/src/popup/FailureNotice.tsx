import type { ReactElement } from 'react';

import { convertToFailure, type Failure } from '../failure';
import { useFailureMessage } from './useFailureMessage';

export function FailureNotice({ failure }: { failure: Failure }): ReactElement {
  const getFailureMessage = useFailureMessage();
  return (
    <p role="alert" className="notice danger" dir="auto">
      {getFailureMessage(failure)}
    </p>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <FailureNotice failure={convertToFailure(error)} />;
}
