import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../Layout';

/** Lays out `StatusPill`s on as many lines as they need. */
export function PillRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row gap="xs" style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' } });
