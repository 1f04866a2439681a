import type { ReactElement } from 'react';

import { AppText } from '../../AppText';
import { Column } from '../../Layout';
import { ProgressBar } from '../../ProgressBar';

interface Props {
  label: string;
  count: number;
  limit: number;
}

export function UsageMeter({ label, count, limit }: Props): ReactElement {
  const isExhausted = count >= limit;
  return (
    <Column gap="xs">
      <ProgressBar label={label} value={count} max={limit} tone={isExhausted ? 'warning' : 'primary'} />
      <AppText variant="caption" color={isExhausted ? 'warning' : 'secondaryText'}>
        {label}
      </AppText>
    </Column>
  );
}
