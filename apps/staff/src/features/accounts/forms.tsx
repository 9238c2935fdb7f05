import { accountsApi } from '@rollbook/core/accounts/api';
import { forgottenPasswordSchema, passwordSignInSchema, signUpSchema } from '@rollbook/core/accounts/schema';
import { useState } from 'react';
import { FormFailure, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { currentLanguage, useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { EmailField, PasswordField } from './fields';
import { enter, requestSession, useEnterOnce } from './sign-in';

export function PasswordSignInForm({ email = '' }: { email?: string }) {
  const t = useT('accounts');
  const form = useForm({
    schema: passwordSignInSchema,
    defaults: { provider: 'password', email, password: '' },
    onSubmit: (body) => enter(() => requestSession(body.email, body.password)),
  });
  return (
    <>
      <EmailField form={form} />
      <PasswordField form={form} />
      <FormFailure form={form} />
      <Button kind="main" label={t('signInWithEmail')} busy={form.busy} onPress={form.submit} />
    </>
  );
}

interface SignUpProps {
  action: string;
  email?: string;
  inviteToken?: string;
  onDone?: () => void;
}

export function SignUpForm({ action, email = '', inviteToken, onDone }: SignUpProps) {
  const t = useT('accounts');
  const enterOnce = useEnterOnce();
  const form = useForm({
    schema: signUpSchema,
    defaults: { name: '', email, password: '' },
    async onSubmit(typed) {
      const body = { ...typed, inviteToken, language: currentLanguage() };
      await enterOnce(() => request(accountsApi.signUp, { body }), body);
      onDone?.();
    },
  });
  return (
    <>
      <FormText form={form} name="name" label={t('yourName')} autoComplete="name" autoCapitalize="words" />
      <EmailField form={form} />
      <PasswordField form={form} isNew />
      <FormFailure form={form} />
      <Button kind="main" label={action} busy={form.busy} onPress={form.submit} />
    </>
  );
}

export function ForgottenPasswordForm() {
  const t = useT('accounts');
  const [askedFor, setAskedFor] = useState<string>();
  const form = useForm({
    schema: forgottenPasswordSchema,
    defaults: { email: '' },
    onSubmit: (body) => request(accountsApi.forgotPassword, { body }).then(() => setAskedFor(body.email)),
  });
  if (askedFor) return <Callout tone="good" text={t('linkAsked', { email: askedFor })} />;
  return (
    <>
      <EmailField form={form} />
      <FormFailure form={form} />
      <Button kind="main" label={t('mailLink')} busy={form.busy} onPress={form.submit} />
    </>
  );
}
