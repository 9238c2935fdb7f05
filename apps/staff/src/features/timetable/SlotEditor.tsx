import type { RegisterSlot } from '@rollbook/core/attendance/schema';
import { timetableApi } from '@rollbook/core/timetable/api';
import { slotInputSchema } from '@rollbook/core/timetable/schema';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as uuid } from 'uuid';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Column, Row } from '@/components/layout/Flex';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Field } from '@/components/ui/Field';
import { LoadState } from '@/components/ui/Loaded';
import { Select } from '@/components/ui/Select';
import { TimeField } from '@/components/ui/TimeField';
import { unlessGone } from '@/src/backlog/gone';
import { useFormats, useT } from '@/src/locales/language';
import { change, useApi } from '@/src/services/queries';
import { useWorkspace, type LocatedClass } from '@/src/state/workspace';
import { WeekdayChips } from './WeekdayChips';

interface Props {
  group: LocatedClass;
  slot?: RegisterSlot;
  /** The weekday that the form starts with. */
  weekday: number;
  /** Gets the weekday that has changed. */
  onChanged: (weekday: number) => void;
  onClose: () => void;
}

export function SlotEditor({ group, slot, weekday, onChanged, onClose }: Props) {
  const t = useT('timetable');
  const tCommon = useT('common');
  const formats = useFormats();
  const { memberId } = useWorkspace();
  const [id] = useState(() => uuid());
  const teachers = useApi(timetableApi.teachers, { query: { classId: group.id } });
  const options = (teachers.data?.items ?? [])
    .map((teacher) => ({ value: teacher.id, label: teacher.name }))
    .sort((a, b) => formats.compare(a.label, b.label));
  const usualTeacher = group.teacherIds.includes(memberId) ? memberId : (group.teacherIds[0] ?? memberId);

  const form = useForm({
    schema: slotInputSchema,
    defaults: {
      weekday,
      startTime: slot?.startTime ?? '',
      endTime: slot?.endTime ?? '',
      subject: slot?.subject ?? '',
      teacherId: slot ? (slot.teacherId ?? '') : usualTeacher,
      remoteUrl: slot?.remoteUrl ?? '',
    },
    async onSubmit(body, seen) {
      if (slot) await change(timetableApi.update, { params: { id: slot.id }, body: { ...body, seen } });
      else await change(timetableApi.create, { body: { ...body, id, classId: group.id } });
      onChanged(body.weekday);
    },
  });

  return (
    <FormDialog title={t(slot ? 'edit' : 'add')} form={form} onClose={onClose}>
      <FormField form={form} name="weekday">
        {({ value, onChange }) => (
          <Field label={t('weekday')}>
            <WeekdayChips value={value} onChange={onChange} />
          </Field>
        )}
      </FormField>
      <Row style={styles.times}>
        <Column grow>
          <FormField form={form} name="startTime">
            {(field) => <TimeField {...field} label={t('start')} />}
          </FormField>
        </Column>
        <Column grow>
          <FormField form={form} name="endTime">
            {(field) => <TimeField {...field} label={t('end')} />}
          </FormField>
        </Column>
      </Row>
      <FormText form={form} name="subject" label={t('subject')} />
      <FormField form={form} name="teacherId">
        {(field) => <Select {...field} label={t('teacher')} options={options} />}
      </FormField>
      <LoadState query={teachers} />
      <FormText
        form={form}
        name="remoteUrl"
        label={tCommon('optional', { label: t('link') })}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {slot && (
        <DeleteButton
          title={t('deleteTitle', { subject: slot.subject })}
          text={t('deleteText')}
          onDelete={async () => {
            await change(timetableApi.remove, { params: { id: slot.id } }).catch(unlessGone);
            onChanged(slot.weekday);
          }}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
