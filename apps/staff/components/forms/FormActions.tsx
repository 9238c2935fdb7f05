import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { useT } from '@/src/locales/language';
import { FormFailure } from './FormField';
import type { Form } from './useForm';

/** The end of a form that fills a screen: its failure, its main button, and the question before leaving typed text. */
export function FormActions<Values extends FieldValues>({ form, label }: { form: Form<Values>; label?: string }) {
  const t = useT('common');
  const navigation = useNavigation();
  const [confirm, question] = useConfirm();

  usePreventRemove(form.formState.isDirty, ({ data }) => {
    const asked = !form.isUnsaved() || confirm({ title: t('discardTitle'), action: t('discard'), danger: true });
    void Promise.resolve(asked).then((leave) => leave && navigation.dispatch(data.action));
  });

  return (
    <>
      <FormFailure form={form} />
      <Button kind="main" label={label ?? t('save')} busy={form.busy} onPress={form.submit} />
      {question}
    </>
  );
}
