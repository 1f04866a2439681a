import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { setPaletteName, useDisplaySettingsStore } from '../../store/displaySettingsStore';
import { defineStyles } from '../../theme/defineStyles';
import { getPalette, PALETTE_NAMES } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';

export function PalettePicker(): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { isDark } = useTheme();
  const selectedName = useDisplaySettingsStore((state) => state.paletteName);

  return (
    <Row role="radiogroup" aria-label={t('settings.palette')} gap="sm">
      {PALETTE_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === selectedName}
          onPress={() => setPaletteName(name)}
          style={[styles.tile, name === selectedName && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: getPalette(name, isDark).primary }]}>
            {name === selectedName && <Icon name="checkmark" color="onPrimary" />}
          </View>
          <AppText variant="badge" numberOfLines={1}>
            {t(`settings.palettes.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors, radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.primary },
  swatch: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
}));
