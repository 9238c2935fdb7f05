import { closuresApi } from '@rollbook/core/closures/api';
import { closureInputSchema, type Closure } from '@rollbook/core/closures/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DatePicker';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { common } from '@/src/locales/common';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { closureStrings } from './strings';

function DeleteButton({ closure: { id, name }, onDone }: { closure: Closure; onDone: () => void }) {
  const t = useT(closureStrings);
  const label = useT(common)('delete');
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  async function remove() {
    if (!(await confirm({ title: t('deleteTitle', { name }), text: t('deleteText'), action: label, danger: true })))
      return;
    await change(closuresApi.remove, { params: { id } });
    onDone();
  }
  return (
    <>
      <Button kind="danger" label={label} busy={busy} onPress={() => run(remove)} />
      {failure}
      {question}
    </>
  );
}

interface Props {
  locationId: string;
  closure?: Closure;
  today: LocalDate;
  onClose: () => void;
}

export function ClosureDialog({ locationId, closure, today, onClose }: Props) {
  const t = useT(closureStrings);
  const form = useForm({
    schema: closureInputSchema,
    defaults: { name: closure?.name ?? '', from: closure?.from ?? '', to: closure?.to ?? '' },
    async onSubmit(body) {
      if (closure) await change(closuresApi.update, { params: { id: closure.id }, body });
      else await change(closuresApi.create, { body: { ...body, locationId } });
      onClose();
    },
  });
  return (
    <FormDialog title={t(closure ? 'edit' : 'add')} form={form} onClose={onClose}>
      <FormText form={form} name="name" label={t('name')} placeholder={t('example')} autoFocus={!closure} />
      <FormField form={form} name="from">
        {(field) => (
          <DateField
            {...field}
            label={t('firstDay')}
            today={today}
            onChange={(from) => {
              // A closure of one day needs its date only once.
              if (form.getValues('to') === field.value)
                form.setValue('to', from, { shouldValidate: form.formState.isSubmitted });
              field.onChange(from);
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="to">
        {(field) => <DateField {...field} label={t('lastDay')} today={today} />}
      </FormField>
      {closure && <DeleteButton closure={closure} onDone={onClose} />}
    </FormDialog>
  );
}
