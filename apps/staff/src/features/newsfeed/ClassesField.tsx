import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/forms/FormField';
import { Column } from '@/components/layout/Flex';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice, Choices } from '@/components/ui/Choices';
import { Select } from '@/components/ui/Select';
import { useT } from '@/src/locales/language';
import type { PostForm } from './PostFields';

const MOST_CHIPS = 6;

interface Props {
  form: PostForm;
  classes: { id: string; name: string }[];
  /** Whether the post may go to more than one. */
  several: boolean;
}

/** The first class that is chosen is the post's `classId`, and the rest are its `otherClassIds`. */
export function ClassesField({ form, classes, several }: Props) {
  const [shared, menu, calendar] = [useT('common'), useT('menu'), useT('calendar')];
  const otherClassIds = useWatch({ control: form.control, name: 'otherClassIds' }) ?? [];
  const options = classes.map(({ id, name }) => ({ value: id, label: name }));
  const OneClass = classes.length > MOST_CHIPS ? Select : Choice;
  return (
    <FormField form={form} name="classId">
      {({ value, onChange, error }) => {
        function choose([classId = '', ...others]: string[]) {
          if (classId !== value) form.setValue('childIds', []);
          form.setValue('otherClassIds', others, { shouldDirty: true });
          onChange(classId);
        }
        if (!several || classes.length < 2)
          return (
            <OneClass
              label={shared('class')}
              options={options}
              value={value}
              error={error}
              onChange={(id) => choose([id])}
            />
          );
        const chosen = value ? [value, ...otherClassIds] : [];
        return (
          <Column gap="xs">
            <Choices label={menu('classes')} options={options} value={chosen} error={error} onChange={choose} />
            <Checkbox
              label={calendar('allClasses')}
              value={chosen.length === classes.length}
              onChange={(all) => choose(all ? classes.map(({ id }) => id) : [])}
            />
          </Column>
        );
      }}
    </FormField>
  );
}
