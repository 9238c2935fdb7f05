import { accountsApi } from '@rollbook/core/accounts/api';
import { passwordResetSchema } from '@rollbook/core/accounts/schema';
import { FormFailure } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { Doorway } from './Doorway';
import { PasswordField } from './fields';
import { leaveLink, LinkGate } from './LinkGate';
import { useEnterOnce } from './sign-in';

function NewPassword({ token, email }: { token: string; email: string }) {
  const t = useT('accounts');
  const enterOnce = useEnterOnce();
  const form = useForm({
    schema: passwordResetSchema,
    defaults: { token, password: '' },
    onSubmit: (body) =>
      enterOnce(() => request(accountsApi.resetPassword, { body }), { email, password: body.password }).then(leaveLink),
  });
  return (
    <Doorway title={t('choosePassword')}>
      <Text>{t('resetAbout', { email })}</Text>
      <PasswordField form={form} label={t('newPassword')} isNew />
      <FormFailure form={form} />
      <Button kind="main" label={t('savePassword')} busy={form.busy} onPress={form.submit} />
    </Doorway>
  );
}

export function ResetScreen() {
  return <LinkGate purposes={['reset']}>{({ email }, token) => <NewPassword token={token} email={email} />}</LinkGate>;
}
