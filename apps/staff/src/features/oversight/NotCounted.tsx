import type { Class } from '@rollbook/core/classes/schema';
import { Notice } from '@/components/ui/Notice';
import { useT } from '@/src/locales/language';
import { oversightStrings } from './strings';

/** A count that silently left out a class would pass for the whole building. */
export function NotCounted({ classes }: { classes: Class[] }) {
  const t = useT(oversightStrings);
  if (classes.length === 0) return null;
  return <Notice tone="bad" text={t('notCounted', { classes: classes.map((each) => each.name).join(', ') })} />;
}
