import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';

/** An `EmptyState` near the middle of a `ShopList`. FlashList does not stretch its empty component. */
export function ListEmptyState(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Column style={styles.container}>
      <EmptyState {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: '35%' } });
