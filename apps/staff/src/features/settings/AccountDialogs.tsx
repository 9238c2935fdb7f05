import { accountsApi } from '@rollbook/core/accounts/api';
import { accountChangeSchema, passwordChangeSchema } from '@rollbook/core/accounts/schema';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { PasswordField } from '@/src/features/accounts/fields';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { useWorkspace } from '@/src/state/workspace';

export function NameDialog({ onClose }: { onClose: () => void }) {
  const t = useT('accounts');
  const form = useForm({
    schema: accountChangeSchema,
    defaults: { name: useWorkspace().user.name },
    onSubmit: (body) => changeWorkspace(accountsApi.update, { body }).then(onClose),
  });
  return (
    <FormDialog title={t('changeName')} form={form} onClose={onClose}>
      <FormText form={form} name="name" label={t('yourName')} autoComplete="name" autoCapitalize="words" />
    </FormDialog>
  );
}

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const t = useT('accounts');
  const tCommon = useT('common');
  const form = useForm({
    schema: passwordChangeSchema,
    defaults: { current: '', password: '' },
    async onSubmit(body) {
      await request(accountsApi.changePassword, { body });
      toast(tCommon('saved'));
      onClose();
    },
  });
  return (
    <FormDialog title={t('changePassword')} form={form} onClose={onClose}>
      <PasswordField form={form} name="current" label={t('currentPassword')} />
      <PasswordField form={form} label={t('newPassword')} isNew />
      <Text variant="small">{t('changePasswordAbout')}</Text>
    </FormDialog>
  );
}
