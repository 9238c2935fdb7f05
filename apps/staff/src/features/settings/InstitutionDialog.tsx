import { institutionApi } from '@rollbook/core/institution/api';
import { institutionInputSchema } from '@rollbook/core/institution/schema';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { CurrencySelect } from '@/src/features/institution/CurrencySelect';
import { useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

export function InstitutionDialog({ onClose }: { onClose: () => void }) {
  const t = useT('accounts');
  const { name, currency } = useWorkspace().institution;
  const form = useForm({
    schema: institutionInputSchema,
    defaults: { name, currency },
    onSubmit: (values, seen) => changeWorkspace(institutionApi.update, { body: { ...values, seen } }).then(onClose),
  });
  return (
    <FormDialog title={t('institution')} form={form} onClose={onClose}>
      <FormText form={form} name="name" label={t('institutionName')} autoCapitalize="words" />
      <FormField form={form} name="currency">
        {(field) => <CurrencySelect {...field} />}
      </FormField>
    </FormDialog>
  );
}
