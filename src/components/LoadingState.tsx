import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { Card } from './Card';
import { Column, Row } from './Layout';

const ROW_OPACITIES = [1, 0.8, 0.55, 0.3];

/** Skeleton rows for content that is loading. */
export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="md" style={styles.container}>
      {ROW_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="md">
            <View style={styles.thumbnail} />
            <Column fill gap="sm">
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  container: { flexGrow: 1, padding: spacing.lg },
  thumbnail: { width: 56, height: 56, borderRadius: radii.thumbnail, backgroundColor: colors.mutedFill },
  line: { width: '80%', height: 12, borderRadius: radii.full, backgroundColor: colors.mutedFill },
  shortLine: { width: '45%' },
}));
