import type { Invoice } from '@rollbook/core/billing/schema';
import { childrenApi } from '@rollbook/core/children/api';
import { fullName } from '@rollbook/core/children/names';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/forms/FormField';
import { Callout } from '@/components/ui/Callout';
import { Field } from '@/components/ui/Field';
import { LoadState } from '@/components/ui/Loaded';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useRoster } from '@/src/features/roster/useRoster';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useClasses, useLocation } from '@/src/state/workspace';
import type { ChargesForm } from './charges';

interface Control {
  value: string;
  onChange: (childId: string) => void;
  error: string | undefined;
}

/** Those who start later or have left can be invoiced too. */
function ChildOfClass({ classId, ...field }: Control & { classId: string }) {
  const t = useT('invoices');
  const label = useT('invoiceWords')('child');
  const { current, later, left, register } = useRoster(classId, useToday(useLocation().timeZone));
  const options = [...current, ...later, ...left].map(({ child, detail }) => ({
    value: child.id,
    label: [fullName(child), detail].filter(Boolean).join(' · '),
  }));
  if (!register.data) return <LoadState query={register} />;
  return <Select {...field} label={label} options={options} hint={options.length > 0 ? undefined : t('noChildren')} />;
}

function ChildPicker({ ownClassId, ...field }: Control & { ownClassId: string | undefined }) {
  const label = useT('common')('class');
  // Fixed at the start, so that the chosen child stays on screen if the location changes under the form.
  const [classes] = useState(useClasses());
  const [chosen, setChosen] = useState<string>();
  const classId = chosen ?? ownClassId ?? (classes.length === 1 ? classes[0]?.id : undefined);
  return (
    <>
      <Select
        label={label}
        options={classes.map(({ id, name }) => ({ value: id, label: name }))}
        value={classId}
        error={classId ? undefined : field.error}
        onChange={(id) => {
          if (id !== classId && field.value) field.onChange('');
          setChosen(id);
        }}
      />
      {classId && (
        <ChildOfClass
          key={classId}
          classId={classId}
          {...field}
          onChange={(childId) => {
            setChosen(classId);
            field.onChange(childId);
          }}
        />
      )}
    </>
  );
}

interface Props {
  form: ChargesForm;
  /** For a child who can no longer be changed. */
  childName?: string | null;
  /** A sent invoice keeps its payer, or its lack of one, whatever became of the child's contacts. */
  issued?: Pick<Invoice, 'parentId' | 'payerName'>;
}

export function FamilyFields({ form, childName, issued }: Props) {
  const t = useT('invoices');
  const words = useT('invoiceWords');
  const childId = useWatch({ control: form.control, name: 'childId' });
  const { data: child } = useApi(childrenApi.get, { params: { id: childId } }, { enabled: childId !== '' });
  const payers = child?.parents.map(({ id, name }) => ({ value: id, label: name })) ?? [];
  if (issued?.parentId && !payers.some(({ value }) => value === issued.parentId))
    payers.push({ value: issued.parentId, label: issued.payerName ?? '' });
  const byDefault = issued ? null : payers[0]?.value;
  return (
    <>
      <FormField form={form} name="childId">
        {(field) =>
          childName ? (
            <Field label={words('child')} error={field.error}>
              <Text variant="row">{childName}</Text>
            </Field>
          ) : (
            <ChildPicker
              {...field}
              ownClassId={child?.classId}
              onChange={(id) => {
                if (id !== field.value) form.setValue('parentId', null);
                field.onChange(id);
              }}
            />
          )
        }
      </FormField>
      {payers.length > 0 && (
        <FormField form={form} name="parentId">
          {(field) => <Select {...field} label={words('payer')} options={payers} value={field.value ?? byDefault} />}
        </FormField>
      )}
      {child && payers.length === 0 && <Callout text={t('noContact')} />}
    </>
  );
}
