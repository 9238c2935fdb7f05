import type * as z from 'zod';
import plus from '@iconify-icons/mdi/plus';
import trash from '@iconify-icons/mdi/trash-can-outline';
import { MAX_CONTACTS, type ChildDetail, type childInputSchema } from '@rollbook/core/children/schema';
import { LANGUAGE_TABLE, LANGUAGES } from '@rollbook/core/locales/languages';
import { useFieldArray } from 'react-hook-form';
import { FormField, FormText } from '@/components/forms/FormField';
import type { Form } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Callout } from '@/components/ui/Callout';
import { Select } from '@/components/ui/Select';
import { useLanguage, useT } from '@/src/locales/language';
import { ContactInvite } from './ContactInvite';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_TABLE[value].name }));

interface Props {
  form: Form<z.input<typeof childInputSchema>>;
  stored: ChildDetail['parents'];
}

export function ContactFields({ form, stored }: Props) {
  const t = useT('children');
  const tCommon = useT('common');
  const language = useLanguage();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'parents', keyName: 'key' });
  const add = () => append({ name: '', email: '', phone: '', language });
  return (
    <>
      {fields.map(({ key, id }, index) => {
        const parent = stored.find((each) => each.id === id);
        const number = index + 1;
        const title = t('contact', { number });
        const aside = (
          <IconButton icon={trash} color="bad" label={t('removeContact', { number })} onPress={() => remove(index)} />
        );
        return (
          <Card key={key} role="group" aria-label={title} title={title} aside={aside}>
            {parent && parent.siblings.length > 0 && (
              <Callout tone="neutral" text={t('shared', { names: parent.siblings.join(', ') })} />
            )}
            <FormText
              form={form}
              name={`parents.${index}.name`}
              label={t('contactName')}
              autoCapitalize="words"
              autoComplete="off"
            />
            <FormText
              form={form}
              name={`parents.${index}.email`}
              label={tCommon('email')}
              keyboardType="email-address"
              autoCapitalize="none"
              autoCorrect={false}
              autoComplete="off"
            />
            <FormText
              form={form}
              name={`parents.${index}.phone`}
              label={tCommon('phone')}
              hint={parent && t('addressEndsLink')}
              keyboardType="phone-pad"
              autoComplete="off"
            />
            <FormField form={form} name={`parents.${index}.language`}>
              {(field) => <Select {...field} label={tCommon('language')} options={LANGUAGE_OPTIONS} />}
            </FormField>
            {parent && <ContactInvite parent={parent} />}
          </Card>
        );
      })}
      {fields.length < MAX_CONTACTS && <Button kind="secondary" icon={plus} label={t('addContact')} onPress={add} />}
    </>
  );
}
