import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';

import type { Schemas } from '../../../services/api/types';
import { defineStyles } from '../../../theme/defineStyles';
import { GARMENT_COLOURS } from '../../../theme/garmentColours';

export function ColourSwatch({ colour }: { colour: Schemas['Colour'] }): ReactElement {
  const styles = useStyles();
  const stops = GARMENT_COLOURS[colour];
  // A gradient needs two stops, and a plain colour has one.
  return <LinearGradient colors={[stops[0], ...stops]} style={styles.swatch} />;
}

const useStyles = defineStyles(({ colors, radii }) => ({
  swatch: { width: 18, height: 18, borderRadius: radii.full, borderWidth: 1, borderColor: colors.divider },
}));
