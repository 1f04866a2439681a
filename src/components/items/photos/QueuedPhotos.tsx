import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useItemUploads } from '../../../hooks/batches/useItemUploads';
import type { Item } from '../../../services/api/types';
import { removeUpload, retryFailedUploads } from '../../../store/batches/uploadActions';
import { UploadProblems } from '../../batches/UploadProblems';
import { UploadTile } from '../../batches/UploadTile';
import { Row } from '../../Layout';

/** The photos that the seller has added, until the item lists them. */
export function QueuedPhotos({ item }: { item: Item }): ReactElement | null {
  const uploads = useItemUploads(item.id);
  if (uploads.length === 0) return null;

  return (
    <>
      <Row gap="sm" style={styles.grid}>
        {uploads.map((upload, index) => (
          <UploadTile
            key={upload.id}
            upload={upload}
            size="31%"
            number={item.photos.length + index + 1}
            onRemove={removeUpload}
          />
        ))}
      </Row>
      <UploadProblems uploads={uploads} onRetry={() => retryFailedUploads(uploads)} />
    </>
  );
}

const styles = StyleSheet.create({ grid: { flexWrap: 'wrap' } });
