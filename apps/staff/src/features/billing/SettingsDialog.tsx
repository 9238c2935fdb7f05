import { billingSettingsApi } from '@rollbook/core/billing/api';
import { settingsInputSchema, type BillingSettings } from '@rollbook/core/billing/schema';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Dialog } from '@/components/ui/Dialog';
import { LoadState } from '@/components/ui/Loaded';
import { toast } from '@/components/ui/Toast';
import { useT } from '@/src/locales/language';
import { change, useApi, useFresh } from '@/src/services/queries';

function SettingsForm({ settings: { prefix, seller }, onClose }: { settings: BillingSettings; onClose: () => void }) {
  const t = useT('invoices');
  const saved = useT('common')('saved');
  const form = useForm({
    schema: settingsInputSchema,
    defaults: { prefix, seller },
    async onSubmit(body, seen) {
      await change(billingSettingsApi.update, { body: { ...body, seen } });
      toast(saved);
      onClose();
    },
  });
  return (
    <FormDialog title={t('settings')} form={form} onClose={onClose}>
      <FormText form={form} name="prefix" label={t('prefix')} autoCapitalize="characters" autoCorrect={false} />
      <FormText form={form} name="seller" label={t('seller')} hint={t('sellerHint')} multiline />
    </FormDialog>
  );
}

export function SettingsDialog({ onClose }: { onClose: () => void }) {
  const t = useT('invoices');
  const query = useFresh(useApi(billingSettingsApi.get));
  if (query.data) return <SettingsForm settings={query.data} onClose={onClose} />;
  return (
    <Dialog title={t('settings')} onClose={onClose}>
      <LoadState query={query} />
    </Dialog>
  );
}
