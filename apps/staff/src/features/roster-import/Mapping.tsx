import { WEEK } from '@rollbook/core/institution/schema';
import {
  CHILD_FIELDS,
  CONTACT_FIELDS,
  CONTACT_NUMBERS,
  contactRole,
  dayRole,
  FAMILY_FIELDS,
  familyRole,
  type Column,
  type ImportResult,
  type Role,
} from '@rollbook/core/roster-import/schema';
import { unique } from '@rollbook/core/shared/collections';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import type { Option } from '@/components/ui/Choices';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';

interface Props {
  list: ImportResult;
  changes?: Record<string, Role>;
  onChange: (changes: Record<string, Role>) => void;
}

const tableOf = ({ id }: Column) => id.split('.')[0];

export function Mapping({ list, changes, onChange }: Props) {
  const t = useT('rosterImport');
  const tCommon = useT('common');
  const formats = useFormats();
  const [opened, setOpened] = useState(false);
  const isAsked = list.questions.some(({ field }) => field === 'mapping');
  const columns = list.columns.map((column) => ({
    ...column,
    role: { [column.id]: column.role, ...changes }[column.id] ?? null,
  }));
  const hasTables = unique(columns.map(tableOf)).length > 1;
  const nameOf = ({ header, position }: Column) => header || t('column', { position });
  const leftOut = columns.filter(({ role, sheet = '' }) => !role && !list.skippedSheets.includes(sheet));

  const options: Option<Role>[] = [
    { value: null, label: t('role.none') },
    ...CHILD_FIELDS.map((value) => ({ value, label: t('ofChild', { field: t(`role.${value}`) }) })),
    ...CONTACT_NUMBERS.flatMap((number) =>
      CONTACT_FIELDS.map((field) => ({
        value: contactRole(number, field),
        label: t('ofContact', { number, field: t(`role.${field}`) }),
      })),
    ),
    ...FAMILY_FIELDS.map((way) => ({ value: familyRole(way), label: t('ofFamily', { field: t(`role.${way}`) }) })),
    ...WEEK.map((day) => ({ value: dayRole(day), label: t('onDay', { day: formats.weekday(day) }) })),
  ];

  /** The column that had this role gives it up. A care note may come from several columns. */
  function assign(column: Column, role: Role) {
    const rivals = columns.filter(
      (other) => role && role !== 'careNote' && other.role === role && tableOf(other) === tableOf(column),
    );
    setOpened(true);
    onChange({ ...changes, ...Object.fromEntries(rivals.map(({ id }) => [id, null])), [column.id]: role });
  }

  const toggle = (
    <Button kind="secondary" label={tCommon(opened ? 'done' : 'edit')} onPress={() => setOpened(!opened)} />
  );
  return (
    <Card title={t('columns')} aside={!isAsked && toggle}>
      {isAsked && <Callout text={t('ask.mapping')} />}
      {opened || isAsked ? (
        columns.map((column) => (
          <Select
            key={column.id}
            label={hasTables && column.sheet ? `${column.sheet} · ${nameOf(column)}` : nameOf(column)}
            hint={column.example}
            options={options}
            value={column.role}
            onChange={(role) => assign(column, role)}
          />
        ))
      ) : (
        <Text>
          {leftOut.length > 0
            ? t('leftOutColumns', { names: unique(leftOut.map(nameOf)).join(', ') })
            : t('allColumns')}
        </Text>
      )}
      {list.skippedSheets.length > 0 && <Text>{t('skippedSheets', { names: list.skippedSheets.join(', ') })}</Text>}
      {list.hiddenSheets.length > 0 && <Text>{t('hiddenSheets', { names: list.hiddenSheets.join(', ') })}</Text>}
    </Card>
  );
}
