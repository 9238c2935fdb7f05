import type { Invoice } from '@rollbook/core/billing/schema';
import { childrenApi } from '@rollbook/core/children/api';
import { FormField } from '@/components/forms/FormField';
import { Callout } from '@/components/ui/Callout';
import { Select } from '@/components/ui/Select';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import type { ChargesForm } from './charges';

interface Props {
  form: ChargesForm;
  childId: string;
  /** A sent invoice keeps its payer, or its lack of one, whatever became of the child's contacts. */
  issued?: Pick<Invoice, 'parentId' | 'payerName'>;
}

export function PayerField({ form, childId, issued }: Props) {
  const t = useT('invoices');
  const label = useT('invoiceWords')('payer');
  const { data: child } = useApi(childrenApi.get, { params: { id: childId } });
  if (!child) return null;
  const payers = child.parents.map(({ id, name }) => ({ value: id, label: name }));
  if (issued?.parentId && !payers.some(({ value }) => value === issued.parentId))
    payers.push({ value: issued.parentId, label: issued.payerName ?? '' });
  if (payers.length === 0) return <Callout text={t('noContact')} />;
  const byDefault = issued ? null : payers[0]?.value;
  return (
    <FormField form={form} name="parentId">
      {(field) => <Select {...field} label={label} options={payers} value={field.value ?? byDefault} />}
    </FormField>
  );
}
