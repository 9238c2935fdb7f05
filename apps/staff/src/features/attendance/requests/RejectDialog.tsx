import * as z from 'zod';
import { MAX_NOTE_LENGTH, type AbsenceRequest } from '@rollbook/core/attendance/schema';
import { blankable, text } from '@rollbook/core/shared/fields';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Column } from '@/components/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';
import { decide } from './decisions';
import { RequestLine } from './RequestSummary';

const schema = z.object({ note: blankable(text(MAX_NOTE_LENGTH)) });

interface Props {
  /** As it was on screen when the dialog opened, so that a colleague's decision since then is not overwritten. */
  request: AbsenceRequest;
  childName: string;
  onClose: () => void;
}

export function RejectDialog({ request, childName, onClose }: Props) {
  const t = useT('requests');
  const label = useT('common')('optional', { label: t('rejectionReason') });
  const form = useForm({
    schema,
    defaults: { note: '' },
    async onSubmit({ note }) {
      await decide(request, 'rejected', note);
      onClose();
    },
  });
  return (
    <FormDialog title={t('rejectTitle')} submitLabel={t('reject')} form={form} onClose={onClose}>
      <Column gap="xs">
        <Text variant="row">{childName}</Text>
        <RequestLine request={request} />
      </Column>
      <FormText form={form} name="note" label={label} multiline />
    </FormDialog>
  );
}
