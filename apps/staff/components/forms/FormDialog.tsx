import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useConfirm } from '@/components/ui/useConfirm';
import { useT } from '@/src/locales/language';
import { FormFailure } from './FormField';
import type { Form } from './useForm';

interface Props<Values extends FieldValues> {
  title: string;
  form: Form<Values>;
  onClose: () => void;
  submitLabel?: string;
  children: ReactNode;
}

/** A short form in a dialog. It asks before it throws typed text away. */
export function FormDialog<Values extends FieldValues>({ title, form, onClose, submitLabel, children }: Props<Values>) {
  const t = useT('common');
  const [confirm, question] = useConfirm();

  async function close() {
    if (!form.isUnsaved() || (await confirm({ title: t('discardTitle'), action: t('discard'), danger: true })))
      onClose();
  }

  const footer = (
    <Column grow gap="sm">
      <FormFailure form={form} />
      <Button kind="main" label={submitLabel ?? t('save')} busy={form.busy} onPress={form.submit} />
    </Column>
  );
  return (
    <Dialog title={title} onClose={() => void close()} footer={footer}>
      {children}
      {question}
    </Dialog>
  );
}
