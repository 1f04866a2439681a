import type { ReactElement } from 'react';
import { View } from 'react-native';

import { filterUsable } from '../../domain/uploads';
import type { RecentBatch } from '../../store/batches/recentBatches';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { UploadThumbnail } from '../batches/UploadThumbnail';
import { Row } from '../Layout';
import { PhotoThumbnail } from '../PhotoThumbnail';

/** The server sends as many. A fifth cell counts the rest. */
const THUMBNAIL_COUNT = 4;
const CELL_WIDTH = '18.4%';

function renderThumbnails(batch: RecentBatch): ReactElement[] {
  if (batch.kind === 'remote') {
    return batch.summary.thumbnailPhotoIds.map((id) => <PhotoThumbnail key={id} photoId={id} size={CELL_WIDTH} />);
  }
  return filterUsable(batch.uploads)
    .slice(0, THUMBNAIL_COUNT)
    .map((upload) => <UploadThumbnail key={upload.id} upload={upload} size={CELL_WIDTH} />);
}

/** The covers of a batch's first items, or its first photos until it is grouped. */
export function BatchThumbnails({ batch }: { batch: RecentBatch }): ReactElement {
  const styles = useStyles();
  const thumbnails = renderThumbnails(batch);
  const totalCount =
    batch.kind === 'local' ? filterUsable(batch.uploads).length : batch.summary.itemCount || batch.summary.photoCount;
  const hiddenCount = totalCount - thumbnails.length;

  return (
    <Row aria-hidden style={styles.row}>
      {thumbnails}
      {hiddenCount > 0 && (
        <View style={styles.hiddenCount}>
          <AppText variant="smallStrong" color="secondaryText">
            +{hiddenCount}
          </AppText>
        </View>
      )}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, radii }) => ({
  row: { columnGap: '2%' },
  hiddenCount: {
    width: CELL_WIDTH,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.mutedFill,
  },
}));
