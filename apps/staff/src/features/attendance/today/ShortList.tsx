import { useState, type ReactNode } from 'react';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';

const STEP = 50;

interface Props<Item> {
  items: Item[];
  /** How many show at first. */
  first: number;
  children: (item: Item) => ReactNode;
}

/** At 7:30 a whole school is "not marked", so a list that shares its screen opens by steps. */
export function ShortList<Item>({ items, first, children }: Props<Item>) {
  const t = useT('tally');
  const [opened, setOpened] = useState(first);
  const shown = Math.max(opened, first);
  const count = items.length - shown;
  return (
    <Column gap="sm">
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Button kind="secondary" label={t('showMore', { count })} onPress={() => setOpened(shown + STEP)} />
      )}
    </Column>
  );
}
