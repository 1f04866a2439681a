import { useIsRestoring } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { AppleSignInButton } from '../../components/onboarding/AppleSignInButton';
import { BenefitsCard } from '../../components/onboarding/BenefitsCard';
import { EmailForm } from '../../components/onboarding/EmailForm';
import { WelcomeHero } from '../../components/onboarding/WelcomeHero';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useSignIn, useSignInLinkRequest } from '../../hooks/onboarding/useSignIn';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toastStore';

/** In dp at the default font scale. On a shorter screen, the benefits would push the button out of view. */
const MIN_HEIGHT_FOR_BENEFITS_FIRST = 700;

export function WelcomeScreen({ route }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const areBenefitsFirst = height / fontScale >= MIN_HEIGHT_FOR_BENEFITS_FIRST;
  const linkRequest = useSignInLinkRequest();
  const signIn = useSignIn();
  const isRestoringCache = useIsRestoring();
  const [linkRecipient, setLinkRecipient] = useState<string | null>(null);
  const { mutate: startSignIn } = signIn;
  const token = route.params?.token;

  useEffect(() => {
    // A sign-in clears the previous account's query cache, which a running restore would fill again.
    if (token && !isRestoringCache) startSignIn({ type: 'link', token });
  }, [token, isRestoringCache, startSignIn]);

  useBackHandler(linkRecipient !== null, () => setLinkRecipient(null));

  function sendLink(email: string): void {
    signIn.reset();
    linkRequest.mutate(email, {
      onSuccess() {
        if (linkRecipient) showToast(t('linkSent.resent'));
        setLinkRecipient(email);
      },
    });
  }

  const linkRequestError = linkRequest.isError && (
    <ErrorNotice error={linkRequest.error} onRetry={() => sendLink(linkRequest.variables)} />
  );

  return (
    <Screen>
      <Column fill style={{ paddingTop: insets.top }}>
        <ScreenScrollView>
          {signIn.isPending && <Notice icon="key-outline" title={t('welcome.signingIn')} />}
          {signIn.isError && <ErrorNotice error={signIn.error} onRetry={() => startSignIn(signIn.variables)} />}
          {linkRecipient ? (
            <EmptyState
              icon="mail-open-outline"
              title={t('linkSent.title')}
              message={t('linkSent.message', { email: linkRecipient })}
            >
              {linkRequestError}
              <Button
                variant="outline"
                label={t('linkSent.resend')}
                busyLabel={t('welcome.sending')}
                isBusy={linkRequest.isPending}
                onPress={() => sendLink(linkRecipient)}
              />
              <Button variant="plain" label={t('linkSent.changeAddress')} onPress={() => setLinkRecipient(null)} />
            </EmptyState>
          ) : (
            <>
              <WelcomeHero />
              {areBenefitsFirst && <BenefitsCard />}
              <Card>
                {linkRequestError || <OfflineNotice />}
                <EmailForm initialEmail={linkRequest.variables} isSending={linkRequest.isPending} onSubmit={sendLink} />
                <AppleSignInButton onPress={() => startSignIn({ type: 'apple' })} />
              </Card>
              {!areBenefitsFirst && <BenefitsCard />}
              <AppText variant="caption" color="secondaryText" align="center">
                {t('welcome.independence')}
              </AppText>
            </>
          )}
        </ScreenScrollView>
      </Column>
    </Screen>
  );
}
