import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';

import { Thumbnail } from '../Thumbnail';

interface Props extends PropsWithChildren {
  photoUrl: string | null | undefined;
  size: DimensionValue;
}

export function ListingThumbnail({ photoUrl, size, children }: Props): ReactElement {
  const source = useMemo(() => (photoUrl ? { uri: photoUrl } : null), [photoUrl]);
  return (
    <Thumbnail source={source} size={size}>
      {children}
    </Thumbnail>
  );
}
