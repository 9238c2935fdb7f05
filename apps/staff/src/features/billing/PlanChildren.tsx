import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import type { BillableChild } from '@rollbook/core/billing/schema';
import { fullName, namesakesIn, sortedByName } from '@rollbook/core/children/names';
import { groupBy, unique } from '@rollbook/core/shared/collections';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';
import { space } from '@/src/theme/tokens';

interface Choice {
  offered: BillableChild[];
  value: string[];
  onChange: (childIds: string[]) => void;
}

/** Ticks those of a group who have no plan, and unticks the whole group. */
function GroupBox({ offered, value, onChange, ...texts }: Choice & { label: string; detail?: string }) {
  const chosen = new Set(value);
  const unplanned = offered.filter(({ hasPlan }) => !hasPlan).map(({ id }) => id);
  const members = new Set(offered.map(({ id }) => id));
  return (
    <Checkbox
      {...texts}
      disabled={unplanned.length === 0}
      value={unplanned.length > 0 && unplanned.every((id) => chosen.has(id))}
      onChange={(on) => onChange(on ? unique([...value, ...unplanned]) : value.filter((id) => !members.has(id)))}
    />
  );
}

function ClassChoice({ name, startsOpen, ...choice }: Choice & { name: string; startsOpen: boolean }) {
  const t = useT('billingPlans');
  const born = useT('children');
  const formats = useFormats();
  const [open, setOpen] = useState(startsOpen);
  const { offered, value, onChange } = choice;
  const namesakes = namesakesIn(offered);
  const counts = {
    all: offered.length,
    chosen: offered.filter(({ id }) => value.includes(id)).length,
    planned: offered.filter(({ hasPlan }) => hasPlan).length,
  };
  const detailOf = ({ id, hasPlan, birthDate }: BillableChild) =>
    [namesakes.has(id) && born('born', { date: formats.date(birthDate) }), hasPlan && t('hasPlan')]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <Row spread>
        <GroupBox {...choice} label={name} detail={t('classCount', counts)} />
        <IconButton
          icon={open ? chevronUp : chevronDown}
          label={t('showClass', { name })}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && (
        <Column gap="xs" style={styles.children}>
          {sortedByName(offered, formats).map((child) => (
            <Checkbox
              key={child.id}
              label={fullName(child)}
              detail={detailOf(child)}
              value={value.includes(child.id)}
              onChange={(on) => onChange(on ? [...value, child.id] : value.filter((id) => id !== child.id))}
            />
          ))}
        </Column>
      )}
    </>
  );
}

/** Chooses the children of a new plan: everybody without one, a class at a time, or one by one. */
export function PlanChildren({ error, ...choice }: Choice & { error: string | undefined }) {
  const t = useT('billingPlans');
  const byClass = groupBy(choice.offered, ({ classId }) => classId);
  const classes = useWorkspace().classes.filter(({ id }) => byClass.has(id));
  return (
    <Field
      label={t('children', { number: choice.value.length })}
      hint={classes.length === 0 ? t('noChildren') : undefined}
      error={error}
    >
      {classes.length > 1 && <GroupBox {...choice} label={t('allWithout')} />}
      {classes.map(({ id, name }) => (
        <ClassChoice
          key={id}
          {...choice}
          name={name}
          offered={byClass.get(id) ?? []}
          startsOpen={classes.length === 1}
        />
      ))}
    </Field>
  );
}

const styles = StyleSheet.create({ children: { paddingLeft: space.xl } });
