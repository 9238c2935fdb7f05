import eyeOff from '@iconify-icons/mdi/eye-off-outline';
import eye from '@iconify-icons/mdi/eye-outline';
import { useState } from 'react';
import type { Path } from 'react-hook-form';
import { FormText } from '@/components/forms/FormField';
import type { Form } from '@/components/forms/useForm';
import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/src/locales/language';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

/** `ofOther` keeps the device from offering its owner's address. */
export function EmailField<Values extends { email: string }>({
  form,
  ofOther,
}: {
  form: Form<Values>;
  ofOther?: boolean;
}) {
  const t = useT('common');
  return (
    <FormText
      {...AS_TYPED}
      form={form}
      name={'email' as Path<Values>}
      label={t('email')}
      inputMode="email"
      autoComplete={ofOther ? 'off' : 'email'}
    />
  );
}

interface PasswordProps<Values extends { password: string }> {
  form: Form<Values>;
  name?: Path<Values>;
  label?: string;
  isNew?: boolean;
}

export function PasswordField<Values extends { password: string }>({
  form,
  name,
  label,
  isNew,
}: PasswordProps<Values>) {
  const t = useT('accounts');
  const [shown, setShown] = useState(false);
  return (
    <FormText
      {...AS_TYPED}
      form={form}
      name={name ?? ('password' as Path<Values>)}
      label={label ?? t('password')}
      hint={isNew ? t('passwordHint') : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      aside={
        <IconButton
          icon={shown ? eyeOff : eye}
          label={t('showPassword')}
          selected={shown}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
