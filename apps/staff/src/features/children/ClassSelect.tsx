import type { FieldProps } from '@/components/ui/Field';
import { Select } from '@/components/ui/Select';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

interface Props extends Pick<FieldProps, 'error'> {
  value: string | null | undefined;
  onChange: (classId: string) => void;
}

/** The classes that a child can join, at any location. */
export function ClassSelect(field: Props) {
  const t = useT('common');
  const formats = useFormats();
  const { classes, locations } = useWorkspace();
  const options = locations.flatMap((location) =>
    classes
      .filter((each) => each.locationId === location.id && !each.archived)
      .sort((a, b) => formats.compare(a.name, b.name))
      .map(({ id, name }) => ({ value: id, label: locations.length > 1 ? `${name} · ${location.name}` : name })),
  );
  return <Select {...field} label={t('class')} options={options} />;
}
