import { billingSettingsApi } from '@rollbook/core/billing/api';
import { nextNumberSchema, type BillingSettings } from '@rollbook/core/billing/schema';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';
import { useFaultText, useT } from '@/src/locales/language';
import { change, useApi } from '@/src/services/queries';

function NextNumberDialog({ settings, onClose }: { settings: BillingSettings; onClose: () => void }) {
  const t = useT('invoices');
  const form = useForm({
    schema: nextNumberSchema,
    defaults: { sequence: '' },
    async onSubmit(body) {
      await change(billingSettingsApi.confirmNumber, { body });
      onClose();
    },
  });
  return (
    <FormDialog title={t('confirmNumber')} form={form} onClose={onClose}>
      <Text variant="long">{t('confirmNumberText', { number: settings.nextNumber })}</Text>
      <FormText form={form} name="sequence" label={t('nextNumber')} inputMode="numeric" />
    </FormDialog>
  );
}

/** Shows while sending waits for a manager after a restore. */
export function SendingHold() {
  const t = useT('invoices');
  const faultText = useFaultText();
  const { data: settings } = useApi(billingSettingsApi.get);
  const [asking, setAsking] = useState(false);
  if (!settings?.held) return null;
  return (
    <Callout text={faultText('sendingHeld')}>
      <Button label={t('confirmNumber')} onPress={() => setAsking(true)} />
      {asking && <NextNumberDialog settings={settings} onClose={() => setAsking(false)} />}
    </Callout>
  );
}
