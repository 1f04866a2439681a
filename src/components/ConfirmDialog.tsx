import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView } from 'react-native';

import { defineStyles } from '../theme/defineStyles';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Notice } from './Notice';

interface Props {
  isOpen: boolean;
  icon: IconName;
  tone?: 'primary' | 'danger';
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isBusy?: boolean;
  error?: string;
}

export function ConfirmDialog({
  isOpen,
  icon,
  tone = 'danger',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isBusy,
  error,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isScreenFocused = useIsFocused();

  function handleBack(): void {
    // A closed dialog could not show the failure of its running action.
    if (!isBusy) onCancel();
  }
  return (
    <Modal
      visible={isOpen && isScreenFocused}
      onRequestClose={handleBack}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <ScrollView bounces={false} contentContainerStyle={styles.backdrop}>
        <Column role="alertdialog" aria-label={title} aria-modal gap="xl" style={styles.dialog}>
          <Column gap="sm" style={styles.texts}>
            <IconBadge icon={icon} tone={tone} size={48} shape="circle" />
            <AppText variant="header" align="center" role="heading">
              {title}
            </AppText>
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          </Column>
          {!!error && <Notice tone="danger" message={error} />}
          <Column gap="sm">
            <Button variant={tone} label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
            <Button variant="outline" label={cancelLabel ?? t('cancel')} onPress={onCancel} disabled={isBusy} />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors, radii, shadows, spacing }) => ({
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.xxl,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
    ...shadows.large,
  },
  texts: { alignItems: 'center' },
}));
