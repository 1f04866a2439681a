import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Upload } from '../../domain/uploads';
import { removeUpload } from '../../store/batches/uploadActions';
import { spacing } from '../../theme/tokens';
import { Column } from '../Layout';
import { UploadTile } from './UploadTile';

/** A new batch's photos, below `children`. */
export function UploadGrid({ uploads, children }: PropsWithChildren<{ uploads: Upload[] }>): ReactElement {
  return (
    <FlashList
      data={uploads}
      numColumns={3}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {children}
        </Column>
      }
      renderItem={({ item: upload, index }) => (
        <View style={styles.cell}>
          <UploadTile upload={upload} size="100%" number={index + 1} onRemove={removeUpload} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  header: { padding: spacing.xs, paddingBottom: spacing.sm },
  cell: { padding: spacing.xs },
});
