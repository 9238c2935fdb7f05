import type { Class } from '@rollbook/core/classes/schema';
import { Callout } from '@/components/ui/Callout';
import { useT } from '@/src/locales/language';

/** A count that silently left out a class would pass for the whole building. */
export function NotCounted({ classes }: { classes: Class[] }) {
  const t = useT('tally');
  if (classes.length === 0) return null;
  return <Callout tone="bad" text={t('notCounted', { classes: classes.map((each) => each.name).join(', ') })} />;
}
