import { fullName, type Named } from '@rollbook/core/children/names';
import type { ImportResult } from '@rollbook/core/roster-import/schema';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { Column } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';

interface Props {
  list: ImportResult;
  answers?: Record<string, boolean>;
  onChange: (answers: Record<string, boolean>) => void;
}

/** Asks about each listed child who may be here already, under another spelling or date of birth. */
export function Lookalikes({ list: { lookalikes, children }, answers, onChange }: Props) {
  const t = useT('rosterImport');
  const title = useT('children')('sameChild');
  const formats = useFormats();
  if (lookalikes.length === 0) return null;
  const describe = (child?: Named & { birthDate: LocalDate }) =>
    child ? `${fullName(child)}, ${formats.date(child.birthDate)}` : '';
  const options = [
    { value: true, label: t('answer.same') },
    { value: false, label: t('answer.another') },
  ];
  return (
    <Card title={title}>
      <Text>{t('sameChildHint')}</Text>
      {lookalikes.map((stored) => {
        const listed = t('inList', { child: describe(children[stored.index]) });
        return (
          <Column key={stored.id} gap="xs">
            <Text variant="strong">{listed}</Text>
            <Text>{t('alreadyHere', { child: describe(stored) })}</Text>
            <Choice
              hideLabel
              label={listed}
              options={options}
              value={answers?.[stored.id]}
              onChange={(same) => onChange({ ...answers, [stored.id]: same })}
            />
          </Column>
        );
      })}
    </Card>
  );
}
