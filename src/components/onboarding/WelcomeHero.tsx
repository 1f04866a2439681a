import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import appIcon from '../../../assets/logo.png';
import { defineStyles } from '../../theme/defineStyles';
import { AppText } from '../AppText';
import { HeroCard } from '../HeroCard';
import { Column, Row } from '../Layout';
import { WelcomeIllustration } from './WelcomeIllustration';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <HeroCard style={styles.hero}>
      <Row gap="sm">
        <Image source={appIcon} alt="" style={styles.logo} />
        <AppText variant="header" color="onPrimary">
          Hemlist
        </AppText>
      </Row>
      <WelcomeIllustration />
      <Column gap="xs">
        <AppText variant="display" color="onPrimary" role="heading">
          {t('welcome.headline')}
        </AppText>
        <AppText color="onPrimary">{t('welcome.offer')}</AppText>
      </Column>
    </HeroCard>
  );
}

const useStyles = defineStyles(({ radii }) => ({
  hero: { flexGrow: 1, gap: 0 },
  logo: { width: 40, height: 40, borderRadius: radii.thumbnail },
}));
