import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { ClassDialog } from '@/src/features/classes/ClassDialog';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

interface Props {
  label: string;
  locationId: string;
  /** Empty for none. */
  value: string | undefined;
  onChange: (classId: string) => void;
}

export function ClassChoice({ locationId, ...select }: Props) {
  const t = useT('rosterImport');
  const ofClasses = useT('classes');
  const formats = useFormats();
  const [adding, setAdding] = useState(false);
  const options = useWorkspace()
    .classes.filter((each) => each.locationId === locationId && !each.archived)
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => formats.compare(a.label, b.label));
  return (
    <>
      {options.length > 0 && (
        <Select {...select} options={select.value ? [...options, { value: '', label: t('noFallback') }] : options} />
      )}
      {options.length === 0 && <Text color="navy">{select.label}</Text>}
      {!select.value && <Button kind="secondary" label={ofClasses('add')} onPress={() => setAdding(true)} />}
      {adding && <ClassDialog onClose={() => setAdding(false)} />}
    </>
  );
}
