import { useMutation } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { ConfirmDialog } from './ConfirmDialog';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: 'primary' | 'danger';
  label: string;
  description?: string;
  dialog: { title: string; message: string; confirmLabel: string };
  runAction: () => Promise<unknown>;
}

/** A row whose action runs after a confirmation. The dialog stays open to show a failure. */
export function ConfirmedActionRow({
  icon,
  tone = 'primary',
  label,
  description,
  dialog,
  runAction,
  children,
}: Props): ReactElement {
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const action = useMutation({ mutationFn: runAction, onSuccess: () => setIsOpen(false) });

  function openDialog(): void {
    action.reset();
    setIsOpen(true);
  }

  return (
    <>
      <MenuRow icon={icon} tone={tone} label={label} description={description} onPress={openDialog} hasChevron={false}>
        {children}
      </MenuRow>
      <ConfirmDialog
        {...dialog}
        isOpen={isOpen}
        icon={icon}
        tone={tone}
        isBusy={action.isPending}
        error={action.isError ? getErrorMessage(action.error) : undefined}
        onConfirm={() => action.mutate()}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
