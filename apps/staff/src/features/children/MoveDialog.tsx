import { childrenApi } from '@rollbook/core/children/api';
import { moveSchema } from '@rollbook/core/children/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import type { ReactNode } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { DateField } from '@/components/ui/DatePicker';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { useT } from '@/src/locales/language';
import { ChosenChildren, type Chosen } from './ChosenChildren';
import { ClassSelect } from './ClassSelect';

export interface Moving {
  kind: 'move' | 'leave' | 'comeBack';
  who: Chosen;
  /** The class to offer first. */
  classId?: string;
}

interface Props extends Moving {
  today: LocalDate;
  onMoved?: () => void;
  onClose: () => void;
  /** What a module has to say about bringing the children back. */
  comeBackNote?: ReactNode;
}

export function MoveDialog({ kind, who, classId = '', today, onMoved, onClose, comeBackNote }: Props) {
  const t = useT('children');
  const tCommon = useT('common');
  const leaving = kind === 'leave';
  const form = useForm({
    schema: moveSchema,
    defaults: {
      childIds: who.map((child) => child.id),
      classId: leaving ? null : classId,
      from: today,
      bringBack: kind === 'comeBack',
    },
    async onSubmit(body) {
      await changeWorkspace(childrenApi.move, { body });
      toast(tCommon('saved'));
      onMoved?.();
      onClose();
    },
  });
  return (
    <FormDialog title={t(kind)} form={form} onClose={onClose}>
      <ChosenChildren who={who} />
      {!leaving && (
        <FormField form={form} name="classId">
          {(field) => <ClassSelect {...field} />}
        </FormField>
      )}
      <FormField form={form} name="from">
        {(field) => <DateField {...field} label={t(leaving ? 'leaveFrom' : 'moveFrom')} today={today} />}
      </FormField>
      <Text variant="small">{t(kind === 'move' ? 'moveKeepsLeaving' : 'moveAbout')}</Text>
      {kind === 'comeBack' && comeBackNote}
    </FormDialog>
  );
}
