import { accountsApi } from '@rollbook/core/accounts/api';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { ChangeServerButton } from '@/src/features/frame/ChangeServerButton';
import { Landing } from '@/src/features/frame/Landing';
import { useFaultText, useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useOnline } from '@/src/state/connection';
import { useSession } from '@/src/state/session';
import { Doorway } from './Doorway';
import { ForgottenPasswordForm, PasswordSignInForm, SignUpForm } from './forms';
import { ProviderButton } from './provider/ProviderButton';
import { UnsentHint } from './UnsentHint';

function WaysIn() {
  const t = useT('accounts');
  const faultText = useFaultText();
  const [view, setView] = useState<'signIn' | 'createAccount' | 'forgot'>('signIn');
  const options = useApi(accountsApi.options, undefined, { enabled: useOnline() }).data;
  return (
    <Doorway title={t(view)}>
      {view === 'signIn' && (
        <>
          <UnsentHint />
          <PasswordSignInForm />
          <ProviderButton />
          {options?.signUpOpen && (
            <Button kind="secondary" label={t('createAccount')} onPress={() => setView('createAccount')} />
          )}
          <Button kind="plain" label={t('forgot')} onPress={() => setView('forgot')} />
          {options?.signUpOpen === false && <Text center>{t('byInvitation')}</Text>}
          <ChangeServerButton />
        </>
      )}
      {view === 'createAccount' && <SignUpForm action={t('createAccount')} />}
      {view === 'forgot' &&
        (options?.resetByMail === false ? <Callout text={faultText('noMail')} /> : <ForgottenPasswordForm />)}
      {view !== 'signIn' && <Button kind="plain" label={t('toSignIn')} onPress={() => setView('signIn')} />}
    </Doorway>
  );
}

export function SignInScreen() {
  return useSession((state) => state.profile !== null) ? <Landing /> : <WaysIn />;
}
