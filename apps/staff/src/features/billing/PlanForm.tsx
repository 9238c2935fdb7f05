import { plansApi } from '@rollbook/core/billing/api';
import { DEFAULT_DAYS_UNTIL_DUE, newPlanSchema, type Plan } from '@rollbook/core/billing/schema';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { FormActions } from '@/components/forms/FormActions';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { LoadState } from '@/components/ui/Loaded';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { NeedsClass } from '@/src/features/classes/NeedsClass';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { change, useApi, useFresh } from '@/src/services/queries';
import { BLANK_LINE, chargesOf } from './charges';
import { FamilyFields } from './FamilyFields';
import { LineFields, LiveTotal } from './LineFields';

function PlanForm({ plan }: { plan?: Plan }) {
  const t = useT('billingPlans');
  const [id] = useState(() => plan?.id ?? uuid());
  const form = useForm({
    schema: newPlanSchema,
    defaults: {
      childId: plan?.childId ?? '',
      parentId: plan?.parentId ?? null,
      lines: plan?.lines ?? [BLANK_LINE],
      dayOfMonth: String(plan?.dayOfMonth ?? ''),
      daysUntilDue: String(plan?.daysUntilDue ?? DEFAULT_DAYS_UNTIL_DUE),
      autoSend: plan?.autoSend ?? false,
      active: plan?.active ?? true,
    },
    async onSubmit(body) {
      if (plan) await change(plansApi.update, { params: { id }, body });
      else await change(plansApi.create, { body: { ...body, id } });
      goBack('/plan');
    },
  });
  const charges = chargesOf(form);
  return (
    <>
      <OfflineCallout />
      <Card>
        <FamilyFields form={charges} childName={plan?.childName} />
        <FormText form={form} name="dayOfMonth" label={t('dayOfMonth')} hint={t('dayHint')} inputMode="numeric" />
        <FormText form={form} name="daysUntilDue" label={t('daysUntilDue')} inputMode="numeric" />
        <FormField form={form} name="autoSend">
          {({ value = false, onChange }) => (
            <Checkbox label={t('autoSend')} detail={t('autoSendHint')} value={value} onChange={onChange} />
          )}
        </FormField>
        {plan && (
          <FormField form={form} name="active">
            {({ value = false, onChange }) => <Checkbox label={t('active')} value={value} onChange={onChange} />}
          </FormField>
        )}
      </Card>
      <LineFields form={charges} />
      <Card>
        <LiveTotal form={charges} />
        <FormActions form={form} />
      </Card>
    </>
  );
}

export function NewPlanScreen() {
  return (
    <StaffScreen narrow title={useT('billingPlans')('add')} parent="/invoices">
      <NeedsClass>
        <PlanForm />
      </NeedsClass>
    </StaffScreen>
  );
}

export function EditPlanScreen({ id }: { id: string }) {
  const query = useFresh(useApi(plansApi.get, { params: { id } }));
  return (
    <StaffScreen narrow title={useT('billingPlans')('edit')} parent="/invoices">
      {query.data ? <PlanForm plan={query.data} /> : <LoadState query={query} />}
    </StaffScreen>
  );
}
