import { gradebookApi } from '@rollbook/core/gradebook/api';
import { assessmentInputSchema, SCALES, type Assessment } from '@rollbook/core/gradebook/schema';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Choice } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DatePicker';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { unlessGone } from '@/src/backlog/gone';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import type { LocatedClass } from '@/src/state/workspace';

interface Props {
  group: LocatedClass;
  assessment?: Assessment;
  onClose: () => void;
}

export function AssessmentDialog({ group, assessment, onClose }: Props) {
  const t = useT('gradebook');
  const today = useToday(group.location.timeZone);
  const [id] = useState(() => assessment?.id ?? uuid());
  const scales = SCALES.map((value) => ({ value, label: t(value) }));
  const form = useForm({
    schema: assessmentInputSchema,
    defaults: { name: assessment?.name ?? '', date: assessment?.date ?? today, scale: assessment?.scale ?? 'num10' },
    async onSubmit(body, seen) {
      if (assessment) await change(gradebookApi.update, { params: { id }, body: { ...body, seen } });
      else await change(gradebookApi.create, { body: { ...body, id, classId: group.id } });
      onClose();
    },
  });
  return (
    <FormDialog title={t(assessment ? 'edit' : 'add')} form={form} onClose={onClose}>
      <FormText form={form} name="name" label={t('name')} autoComplete="off" autoFocus={!assessment} />
      <FormField form={form} name="date">
        {(field) => <DateField {...field} label={t('date')} today={today} />}
      </FormField>
      <FormField form={form} name="scale">
        {(field) => <Choice {...field} label={t('scale')} options={scales} />}
      </FormField>
      {assessment && (
        <DeleteButton
          title={t('deleteTitle', { name: assessment.name })}
          text={t('deleteText')}
          onDelete={() => change(gradebookApi.remove, { params: { id } }).catch(unlessGone).then(onClose)}
        />
      )}
    </FormDialog>
  );
}
