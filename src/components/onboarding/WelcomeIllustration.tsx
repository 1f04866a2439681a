import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles } from '../../theme/defineStyles';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { PhotoStackIllustration } from '../PhotoStackIllustration';

const MIN_HEIGHT = 136;

/** Photos that become a listing. It uses only spare height, so that it never pushes the form off a small screen. */
export function WelcomeIllustration(): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.area}>
      {height >= MIN_HEIGHT && (
        <Row gap="lg" style={[StyleSheet.absoluteFill, styles.content]}>
          <PhotoStackIllustration />
          <Icon name="arrow-forward" size={22} color="onPrimary" />
          <View style={styles.listing}>
            <View style={styles.cover}>
              <Icon name="shirt" size={36} />
            </View>
            <View style={styles.line} />
            <Row gap="xl">
              <View style={[styles.line, styles.price]} />
              <Icon name="checkmark-circle" size={18} color="success" />
            </Row>
          </View>
        </Row>
      )}
    </View>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  area: { flexGrow: 1, minHeight: spacing.xl },
  content: { justifyContent: 'center' },
  listing: {
    width: 96,
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    ...shadows.medium,
  },
  cover: {
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.mutedFill,
  },
  line: { height: 6, borderRadius: radii.full, backgroundColor: colors.divider },
  price: { flex: 1, backgroundColor: colors.accent },
}));
