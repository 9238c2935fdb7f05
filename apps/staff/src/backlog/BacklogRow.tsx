import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useT } from '@/src/locales/language';

interface Props {
  title: string;
  detail?: string;
  unsent: { fault?: unknown }[];
  onPress: () => void;
}

/** A line of the sync screen, for things of one kind that the server has not got. */
export function BacklogRow({ unsent, ...row }: Props) {
  const t = useT('sync');
  const pending = useT('common')('pending');
  const count = unsent.filter((each) => each.fault).length;
  if (unsent.length === 0) return null;
  const pill =
    count > 0 ? <Pill tone="bad" label={t('notSavedCount', { count })} /> : <Pill tone="waiting" label={pending} />;
  return <ListRow {...row} aside={pill} />;
}
