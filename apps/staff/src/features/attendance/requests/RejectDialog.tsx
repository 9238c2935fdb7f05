import * as z from 'zod';
import { MAX_NOTE_LENGTH } from '@rollbook/core/attendance/schema';
import { blankable, text } from '@rollbook/core/shared/fields';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { useT } from '@/src/locales/language';
import { decide } from './decisions';
import type { Listed } from './listed';
import { RequestHeading } from './RequestSummary';

const schema = z.object({ note: blankable(text(MAX_NOTE_LENGTH)) });

interface Props {
  /** As it was on screen when the dialog opened, so that a colleague's decision since then is not overwritten. */
  listed: Listed;
  onClose: () => void;
}

export function RejectDialog({ listed, onClose }: Props) {
  const t = useT('requests');
  const label = useT('common')('optional', { label: t('rejectionReason') });
  const form = useForm({
    schema,
    defaults: { note: '' },
    async onSubmit({ note }) {
      await decide(listed.request, 'rejected', note);
      onClose();
    },
  });
  return (
    <FormDialog title={t('rejectTitle')} submitLabel={t('reject')} form={form} onClose={onClose}>
      <RequestHeading listed={listed} />
      <FormText form={form} name="note" label={label} multiline />
    </FormDialog>
  );
}
