import type { PropsWithChildren, ReactElement } from 'react';

import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { ListingThumbnail } from './ListingThumbnail';

interface Props extends PropsWithChildren {
  title: string;
  photoUrl: string | null | undefined;
}

/** A listing's photo beside its title. `children` appear under the title. */
export function ListingRow({ title, photoUrl, children }: Props): ReactElement {
  return (
    <Row gap="md">
      <ListingThumbnail photoUrl={photoUrl} size={56} />
      <Column fill gap="xs">
        <AppText variant="smallStrong" numberOfLines={1}>
          {title}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}
