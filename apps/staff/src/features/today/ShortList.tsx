import { useState, type ReactNode } from 'react';
import { Column } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';
import { todayStrings } from './strings';

const STEP = 50;

interface Props<Item> {
  items: Item[];
  /** How many show at first. */
  first: number;
  children: (item: Item) => ReactNode;
}

/** At 7:30 a whole school is "not marked", so a list on the home screen opens by steps. */
export function ShortList<Item>({ items, first, children }: Props<Item>) {
  const t = useT(todayStrings);
  const [shown, setShown] = useState(first);
  const count = items.length - shown;
  return (
    <Column gap="sm">
      {items.slice(0, shown).map(children)}
      {count > 0 && <Button kind="secondary" label={t('showMore', { count })} onPress={() => setShown(shown + STEP)} />}
    </Column>
  );
}
