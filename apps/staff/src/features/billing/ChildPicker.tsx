import { childrenApi } from '@rollbook/core/children/api';
import { fullName } from '@rollbook/core/children/names';
import { useState } from 'react';
import { LoadState } from '@/components/ui/Loaded';
import { Select } from '@/components/ui/Select';
import { useRoster } from '@/src/features/roster/useRoster';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';
import { useToday } from '@/src/state/clock';
import { useClasses, useLocation } from '@/src/state/workspace';

interface Control {
  value: string;
  onChange: (childId: string) => void;
  error: string | undefined;
}

/** Those who start later or have left can be invoiced too. */
function ChildOfClass({ classId, ...field }: Control & { classId: string }) {
  const t = useT('invoices');
  const label = useT('invoiceWords')('child');
  const { current, later, left, register } = useRoster(classId, useToday(useLocation().timeZone));
  const options = [...current, ...later, ...left].map(({ child, detail }) => ({
    value: child.id,
    label: [fullName(child), detail].filter(Boolean).join(' · '),
  }));
  if (!register.data) return <LoadState query={register} />;
  return <Select {...field} label={label} options={options} hint={options.length > 0 ? undefined : t('noChildren')} />;
}

export function ChildPicker(field: Control) {
  const { data: child } = useApi(childrenApi.get, { params: { id: field.value } }, { enabled: field.value !== '' });
  const label = useT('common')('class');
  // Fixed at the start, so that the chosen child stays on screen if the location changes under the form.
  const [classes] = useState(useClasses());
  const [chosen, setChosen] = useState<string>();
  const classId = chosen ?? child?.classId ?? (classes.length === 1 ? classes[0]?.id : undefined);
  return (
    <>
      <Select
        label={label}
        options={classes.map(({ id, name }) => ({ value: id, label: name }))}
        value={classId}
        error={classId ? undefined : field.error}
        onChange={(id) => {
          if (id !== classId && field.value) field.onChange('');
          setChosen(id);
        }}
      />
      {classId && (
        <ChildOfClass
          key={classId}
          classId={classId}
          {...field}
          onChange={(childId) => {
            setChosen(classId);
            field.onChange(childId);
          }}
        />
      )}
    </>
  );
}
