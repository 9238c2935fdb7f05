import type { ReactElement } from 'react';
import { useController, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/Field';
import { useFaultText } from '@/src/locales/language';
import { Callout } from '../ui/Callout';
import type { Form } from './useForm';

interface Bound<Values extends FieldValues, Name extends Path<Values>> {
  form: Form<Values>;
  name: Name;
}

function useField<Values extends FieldValues, Name extends Path<Values>>({ form, name }: Bound<Values, Name>) {
  const faultText = useFaultText();
  const { field, fieldState } = useController({ control: form.control, name });
  const code = fieldState.error?.message;
  return { ...field, code, error: code && faultText({ code, values: form.faultValues }) };
}

interface Control<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** Binds any control: `<FormField form={form} name="role">{(field) => <Choice {...field} … />}</FormField>`. */
export function FormField<Values extends FieldValues, Name extends Path<Values>>({
  children,
  ...bound
}: Bound<Values, Name> & { children: (field: Control<PathValue<Values, Name>>) => ReactElement }) {
  const { value, onChange, error } = useField(bound);
  return children({ value, onChange, error });
}

/** A text field of a form. Enter submits, except in a multiline one. */
export function FormText<Values extends FieldValues>({
  form,
  name,
  ...rest
}: Bound<Values, Path<Values>> & TextFieldProps) {
  const faultText = useFaultText();
  const { value, onChange, onBlur, ref, error, code } = useField({ form, name });
  const theirs = code === 'changedMeanwhile' && form.theirs[name];
  const onSubmitEditing = rest.multiline ? undefined : form.submit;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={onSubmitEditing}
      error={theirs ? faultText({ code: 'changedMeanwhileTo', values: { theirs } }) : error}
      {...rest}
    />
  );
}

export function FormFailure<Values extends FieldValues>({ form }: { form: Form<Values> }) {
  const faultText = useFaultText();
  const mended = form.failure === 'invalid' && Object.keys(form.formState.errors).length === 0;
  return form.failure && !mended ? <Callout tone="bad" text={faultText(form.failure)} /> : null;
}
