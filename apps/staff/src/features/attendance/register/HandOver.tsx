import { isHereNow } from '@rollbook/core/attendance/visits';
import { fullName } from '@rollbook/core/children/names';
import { useState } from 'react';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Choice } from '@/components/ui/Choices';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { useFormats, useT } from '@/src/locales/language';
import { handOver } from './marking';
import { useChoices, useRegisterStore, useRowIds, useSheet } from './store';
import { useNeighbours } from './useNeighbours';

function HandOverDialog() {
  const t = useT('register');
  const formats = useFormats();
  const store = useRegisterStore();
  const neighbours = useNeighbours().sort((a, b) => formats.compare(a.name, b.name));
  const here = useRowIds((row) => isHereNow(row.mark) && !row.isGuest && !row.awayWith);
  const children = useSheet((sheet) => sheet.children).filter(({ id }) => here.includes(id));
  const [toClassId, setToClassId] = useState(neighbours.length === 1 ? neighbours[0]?.id : undefined);
  const [staying, setStaying] = useState<string[]>([]);
  const going = here.filter((id) => !staying.includes(id));
  const close = () => store.setState({ handingOver: false });

  function confirm() {
    if (toClassId) void handOver(store, going, toClassId);
    close();
  }

  return (
    <Dialog title={t('handOver')} onClose={close}>
      <Choice
        label={t('toClass')}
        options={neighbours.map(({ id, name }) => ({ value: id, label: name }))}
        value={toClassId}
        onChange={setToClassId}
      />
      <Column gap="xs">
        {children.map((child) => (
          <Checkbox
            key={child.id}
            label={fullName(child)}
            value={!staying.includes(child.id)}
            onChange={(goes) => setStaying(goes ? staying.filter((id) => id !== child.id) : [...staying, child.id])}
          />
        ))}
      </Column>
      <Text variant="small">{t('handOverAbout')}</Text>
      <Button
        kind="main"
        label={t('handOverCount', { count: going.length })}
        disabled={!toClassId || going.length === 0}
        onPress={confirm}
      />
    </Dialog>
  );
}

export const HandOver = () => (useChoices((state) => state.handingOver) ? <HandOverDialog /> : null);
