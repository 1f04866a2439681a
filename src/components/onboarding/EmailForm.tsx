import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../Button';
import { TextField } from '../TextField';

const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail }));

interface Props {
  initialEmail?: string;
  isSending: boolean;
  onSubmit: (email: string) => void;
}

export function EmailForm({ initialEmail = '', isSending, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const [text, setText] = useState(initialEmail);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const email = emailSchema.safeParse(text).data;

  function submitEmail(): void {
    setHasSubmitted(true);
    if (email && !isSending) onSubmit(email);
  }

  return (
    <>
      <TextField
        label={t('welcome.email')}
        placeholder={t('welcome.emailPlaceholder')}
        hint={t('welcome.emailHint')}
        error={hasSubmitted && !email ? t('welcome.emailInvalid') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        maxLength={254}
      />
      <Button
        label={t('welcome.createAccount')}
        busyLabel={t('welcome.sending')}
        isBusy={isSending}
        onPress={submitEmail}
      />
    </>
  );
}
