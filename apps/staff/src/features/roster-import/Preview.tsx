import '@rollbook/core/children/schema';
import type { ImportResult, Problem } from '@rollbook/core/roster-import/schema';
import { useState, type ReactNode } from 'react';
import { Column, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useFaultText, useFormats, useT } from '@/src/locales/language';

const MORE = 100;
const CLASSES_NAMED = 30;

/** Draws only the first few of what may be thousands of rows. */
function Some<Item>({
  items,
  first,
  row,
}: {
  items: Item[];
  first: number;
  row: (item: Item, index: number) => ReactNode;
}) {
  const t = useT('rosterImport');
  const [shown, setShown] = useState(first);
  return (
    <Column gap="xs">
      {items.slice(0, shown).map(row)}
      {items.length > shown && (
        <Button
          kind="secondary"
          label={t('showMore', { count: items.length - shown })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Column>
  );
}

export function Problems({ problems }: { problems: Problem[] }) {
  const t = useT('rosterImport');
  const faultText = useFaultText();
  if (problems.length === 0) return null;
  return (
    <Card title={t('problems')} aside={<Pill tone="bad" label={String(problems.length)} />}>
      <Text>{t('problemsHint')}</Text>
      <Some
        items={problems}
        first={5}
        row={({ row, sheet, code, value, skipped }, index) => (
          <ListRow
            key={index}
            inset
            title={[sheet, t('row', { row })].filter(Boolean).join(' · ')}
            detail={value}
            aside={<Pill tone={skipped ? 'bad' : 'waiting'} label={t(skipped ? 'rowLeftOut' : 'valueLeftOut')} />}
          >
            <Text color="bad">{faultText(code)}</Text>
          </ListRow>
        )}
      />
    </Card>
  );
}

export function Preview({ list: { children, known, newClasses } }: { list: ImportResult }) {
  const t = useT('rosterImport');
  const formats = useFormats();
  const isKnown = new Set(known);
  const names = newClasses.slice(0, CLASSES_NAMED).join(', ') + (newClasses.length > CLASSES_NAMED ? '…' : '');
  return (
    <Card title={t('preview')}>
      <Row wrap>
        <StatTile navy value={children.length - known.length} label={t('new')} />
        <StatTile value={known.length} label={t('known')} />
      </Row>
      {newClasses.length > 0 && <Text>{t('newClasses', { names })}</Text>}
      <Some
        items={children}
        first={30}
        row={({ firstName, lastName, birthDate, className, parents, bookedDays, careNote }, index) => (
          <ListRow
            key={index}
            inset
            title={`${lastName}, ${firstName}`}
            detail={[formats.date(birthDate), className, bookedDays?.map((day) => formats.weekday(day)).join(', ')]
              .filter(Boolean)
              .join(' · ')}
            aside={isKnown.has(index) && <Pill label={t('known')} />}
          >
            {careNote && <Text variant="small">{`${t('role.careNote')}: ${careNote}`}</Text>}
            {parents.map(({ name, email, phone }, position) => (
              <Text key={position} variant="small" color="hint">
                {[name, email, phone].filter(Boolean).join(' · ')}
              </Text>
            ))}
          </ListRow>
        )}
      />
    </Card>
  );
}
