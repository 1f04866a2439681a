import type { ReactElement } from 'react';

import type { ItemView } from '../../../hooks/items/useItem';
import { ScreenScrollView } from '../../ScreenScrollView';
import { PhotosCard } from '../photos/PhotosCard';
import { DraftCard } from './DraftCard';
import { ListingSummaryCard } from './ListingSummaryCard';
import { ReopeningCard } from './ReopeningCard';

export function ReadOnlyContent({ view }: { view: ItemView }): ReactElement {
  const { item, state } = view;
  return (
    <ScreenScrollView>
      {state === 'pushed' && <DraftCard view={view} />}
      <PhotosCard item={item} />
      <ListingSummaryCard item={item} />
      {state === 'pushed' && <ReopeningCard item={item} />}
    </ScreenScrollView>
  );
}
