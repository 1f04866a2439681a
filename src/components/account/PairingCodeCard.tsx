import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import { showToast } from '../../store/toastStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { HeroCard } from '../HeroCard';
import { Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';

const EMPTY_CODE = '······';
const CODE_LIFETIME_SECONDS = 10 * 60;

interface Props {
  pairingCode: Schemas['PairingCode'] | undefined;
  onRenew: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function PairingCodeCard({ pairingCode, onRenew }: Props): ReactElement {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const now = useNow(1000);
  const remainingSeconds = pairingCode ? Math.floor((Date.parse(pairingCode.expiresAt) - now) / 1000) : 0;
  const validCode = remainingSeconds > 0 ? pairingCode?.code : undefined;
  const validity = validCode
    ? t('pairing.expiresIn', { time: formatCountdown(remainingSeconds) })
    : t('pairing.expired');

  function copyCode(): void {
    if (validCode) void setStringAsync(validCode).then(() => showToast(t('pairing.copied')));
  }

  return (
    <>
      <HeroCard style={styles.card}>
        <AppText variant="fieldLabel" color="onPrimary">
          {t('pairing.code')}
        </AppText>
        <AppText testID="pairing-code" variant="display" color="onPrimary" selectable style={styles.code}>
          {validCode ?? EMPTY_CODE}
        </AppText>
        <View aria-hidden style={styles.countdownBar}>
          <ProgressBar
            label={validity}
            value={Math.max(0, remainingSeconds)}
            max={CODE_LIFETIME_SECONDS}
            tone="onPrimary"
          />
        </View>
        <AppText variant="small" color="onPrimary" style={styles.validity}>
          {pairingCode ? validity : ' '}
        </AppText>
      </HeroCard>
      <Row gap="md">
        <Button
          fill
          variant="outline"
          icon="copy-outline"
          label={t('pairing.copy')}
          disabled={!validCode}
          onPress={copyCode}
        />
        <Button
          fill
          variant="outline"
          icon="refresh"
          label={t('pairing.renew')}
          disabled={!isOnline}
          onPress={onRenew}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl },
  code: { letterSpacing: spacing.sm, paddingLeft: spacing.sm },
  countdownBar: { width: '60%' },
  validity: { fontVariant: ['tabular-nums'] },
});
