import { closuresApi } from '@rollbook/core/closures/api';
import { closureInputSchema, type Closure } from '@rollbook/core/closures/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm, useNewId } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DatePicker';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { unlessGone } from '@/src/backlog/gone';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';

interface Props {
  locationId: string;
  closure?: Closure;
  today: LocalDate;
  onClose: () => void;
}

export function ClosureDialog({ locationId, closure, today, onClose }: Props) {
  const t = useT('closures');
  const id = useNewId();
  const form = useForm({
    schema: closureInputSchema,
    defaults: { name: closure?.name ?? '', from: closure?.from ?? '', to: closure?.to ?? '' },
    async onSubmit(body, seen) {
      if (closure) await change(closuresApi.update, { params: { id: closure.id }, body: { ...body, seen } });
      else await change(closuresApi.create, { body: { ...body, id, locationId } });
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
      {closure && (
        <DeleteButton
          title={t('deleteTitle', { name: closure.name })}
          text={t('deleteText')}
          onDelete={() =>
            change(closuresApi.remove, { params: { id: closure.id } })
              .catch(unlessGone)
              .then(onClose)
          }
        />
      )}
    </FormDialog>
  );
}
