import { newRequestSchema } from '@rollbook/core/attendance/requests/schema';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { DateField } from '@/components/ui/DatePicker';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { submitEdit, useRegisters } from '../sync/hooks';
import { checkLastDay } from './checks';
import { useZoneOf, type Listed } from './listed';
import { RequestHeading } from './RequestSummary';

const schema = newRequestSchema.safeExtend({ approveNow: z.boolean() });

/** Staff move a request's last day either way, or cancel all of it. */
export function LastDayDialog({ listed, onClose }: { listed: Listed; onClose: () => void }) {
  const t = useT('requests');
  const field = useT('requestFields');
  const today = useToday(useZoneOf(listed));
  const registers = useRegisters(listed.classId ? [listed.classId] : [], today).data ?? [];
  const action = useAction();
  const [confirm, question] = useConfirm();
  const { id: requestId, childId, from, to, reason, approval } = listed.request;
  const form = useForm({
    schema,
    defaults: { childId, from, to, reason, approveNow: approval === 'approved' },
    async onSubmit(values) {
      checkLastDay(listed.request, values.to, registers);
      const approveNow = values.to > to && values.approveNow;
      if (values.to !== to) await submitEdit({ kind: 'lastDay', requestId, to: values.to, approveNow });
      onClose();
    },
  });
  const longer = useWatch({ control: form.control, name: 'to' }) > to;

  async function cancel() {
    if (!(await confirm({ title: t('cancelTitle'), text: t('cancelText'), action: t('cancel'), danger: true }))) return;
    await submitEdit({ kind: 'lastDay', requestId, to: null });
    onClose();
  }

  return (
    <FormDialog title={t('changeTitle')} form={form} onClose={onClose}>
      <RequestHeading listed={listed} />
      <FormField form={form} name="to">
        {(control) => <DateField {...control} label={field('to')} today={today} />}
      </FormField>
      {longer ? (
        <FormField form={form} name="approveNow">
          {({ value, onChange }) => <Checkbox label={t('approveAdded')} value={value} onChange={onChange} />}
        </FormField>
      ) : (
        <Text variant="small">{t('keepsApproval')}</Text>
      )}
      <Button kind="danger" label={t('cancel')} onPress={() => action.run(cancel)} />
      {action.failure}
      {question}
    </FormDialog>
  );
}
