import { plansApi } from '@rollbook/core/billing/api';
import { typedLinesSchema } from '@rollbook/core/billing/lines';
import { monthKey } from '@rollbook/core/billing/rules';
import { newPlanSchema, newPlansSchema, type BillableChild, type Plan } from '@rollbook/core/billing/schema';
import { fullName } from '@rollbook/core/children/names';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormActions } from '@/components/forms/FormActions';
import { FormField } from '@/components/forms/FormField';
import { NOT_SAVED, useForm, useNewId } from '@/components/forms/useForm';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { LoadState } from '@/components/ui/Loaded';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { toast } from '@/components/ui/Toast';
import { useConfirm } from '@/components/ui/useConfirm';
import { NeedsClass } from '@/src/features/classes/NeedsClass';
import { goBack } from '@/src/features/frame/navigation';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { ApiError } from '@/src/services/api-error';
import { change, refetch, useApi, useFresh } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { chargesOf } from './charges';
import { LineFields, LiveTotal } from './LineFields';
import { FixedChild } from './parts';
import { PayerField } from './PayerField';
import { PlanChildren } from './PlanChildren';
import { planDefaults, PlanTerms } from './PlanTerms';

const newPlansForm = newPlansSchema.extend({ lines: typedLinesSchema });
const planForm = newPlanSchema.extend({ lines: typedLinesSchema });
const MOST_NAMED = 10;

function NewPlansForm({ offered }: { offered: BillableChild[] }) {
  const t = useT('billingPlans');
  const add = useT('common')('add');
  const id = useNewId();
  const [confirm, question] = useConfirm();

  function askAboutSecond(planned: BillableChild[]) {
    const names = planned.slice(0, MOST_NAMED).map(fullName).join(', ') + (planned.length > MOST_NAMED ? '…' : '');
    return confirm({ title: t('secondTitle'), text: t('secondText', { names }), action: add });
  }

  const form = useForm({
    schema: newPlansForm,
    defaults: { ...planDefaults(), childIds: [] },
    async onSubmit(body) {
      const planned = offered.filter((child) => child.hasPlan && body.childIds.includes(child.id));
      const allowSecond = planned.length > 0;
      if (allowSecond && !(await askAboutSecond(planned))) return NOT_SAVED;
      const { ids } = await change(plansApi.createMany, { body: { ...body, id, allowSecond } }).catch(
        (error: unknown) => {
          // A colleague has added a plan meanwhile, which the list of children has to show.
          if (error instanceof ApiError && error.code === 'childHasPlan') void refetch(plansApi.children);
          throw error;
        },
      );
      toast(t('added', { number: ids.length }));
      goBack('/plan');
    },
  });
  const charges = chargesOf(form);
  const [only, ...others] = useWatch({ control: form.control, name: 'childIds' });
  return (
    <>
      <Card>
        <FormField form={form} name="childIds">
          {(field) => (
            <PlanChildren
              {...field}
              offered={offered}
              onChange={(childIds) => {
                form.setValue('parentId', null);
                field.onChange(childIds);
              }}
            />
          )}
        </FormField>
        {only && others.length === 0 && <PayerField form={charges} childId={only} />}
      </Card>
      <Card>
        <PlanTerms form={form} />
      </Card>
      <LineFields form={charges} />
      <Card>
        <LiveTotal form={charges} />
        <FormActions form={form} />
      </Card>
      {question}
    </>
  );
}

function PlanForm({ plan }: { plan: Plan }) {
  const t = useT('billingPlans');
  const today = useToday(useLocation().timeZone);
  const params = { id: plan.id };
  const form = useForm({
    schema: planForm,
    defaults: { ...planDefaults(plan), childId: plan.childId, active: plan.active },
    async onSubmit(body, seen) {
      await change(plansApi.update, { params, body: { ...body, seen } });
      goBack('/plan');
    },
  });
  const charges = chargesOf(form);

  async function remove() {
    await change(plansApi.remove, { params });
    form.reset();
    goBack('/plan');
  }

  return (
    <>
      <Card>
        <FormField form={form} name="childId">
          {({ error }) => <FixedChild name={plan.childName} error={error} />}
        </FormField>
        <PayerField form={charges} childId={plan.childId} />
        <PlanTerms form={form} begun={(plan.firstMonth ?? '') <= monthKey(today)} />
        <FormField form={form} name="active">
          {({ value = false, onChange }) => <Checkbox label={t('active')} value={value} onChange={onChange} />}
        </FormField>
      </Card>
      <LineFields form={charges} />
      <Card>
        <LiveTotal form={charges} />
        <FormActions form={form} />
        <DeleteButton title={t('deleteTitle')} text={t('deleteText')} onDelete={remove} />
      </Card>
    </>
  );
}

export function NewPlanScreen() {
  // Fixed at the start, so that the chosen children stay on screen if the location changes under the form.
  const [locationId] = useState(useLocation().id);
  const query = useFresh(useApi(plansApi.children, { query: { locationId } }));
  return (
    <StaffScreen narrow title={useT('billingPlans')('add')} parent="/invoices">
      <NeedsClass>
        {query.data && <OfflineCallout />}
        {query.data ? <NewPlansForm offered={query.data.items} /> : <LoadState query={query} />}
      </NeedsClass>
    </StaffScreen>
  );
}

export function EditPlanScreen({ id }: { id: string }) {
  const query = useFresh(useApi(plansApi.get, { params: { id } }));
  return (
    <StaffScreen narrow title={useT('billingPlans')('edit')} parent="/invoices">
      {query.data && <OfflineCallout />}
      {query.data ? <PlanForm plan={query.data} /> : <LoadState query={query} />}
    </StaffScreen>
  );
}
