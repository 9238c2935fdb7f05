import { accountsApi } from '@rollbook/core/accounts/api';
import { passwordSignInSchema } from '@rollbook/core/accounts/schema';
import { FormFailure, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Landing } from '@/src/features/shell/Landing';
import { common } from '@/src/locales/common';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { signInWith } from '@/src/services/session';
import { useSession } from '@/src/state/session';
import { accountStrings } from './strings';

export function SignInScreen() {
  const t = useT(accountStrings);
  const tc = useT(common);
  const signedIn = useSession((state) => state.profile !== null);
  const form = useForm({
    schema: passwordSignInSchema,
    defaults: { provider: 'password', email: '', password: '' },
    onSubmit: (body) => signInWith(() => request(accountsApi.signIn, { body })),
  });
  if (signedIn) return <Landing />;
  return (
    <Screen ground="dark" narrow>
      <Card hero title={t('signIn')}>
        <FormText
          form={form}
          name="email"
          label={tc('email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
        <FormText form={form} name="password" label={t('password')} secureTextEntry autoComplete="current-password" />
        <FormFailure form={form} />
        <Button kind="main" label={t('signInWithEmail')} busy={form.busy} onPress={form.submit} />
      </Card>
    </Screen>
  );
}
