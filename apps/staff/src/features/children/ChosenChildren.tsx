import { fullName, type Named } from '@rollbook/core/children/names';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';

const MOST_NAMED = 4;

export type Chosen = (Named & { id: string })[];

/** Whom a dialog is about: a few names, or a count. */
export function ChosenChildren({ who }: { who: Chosen }) {
  const t = useT('classes');
  return (
    <Text variant="row">
      {who.length > MOST_NAMED ? t('childCount', { count: who.length }) : who.map(fullName).join(', ')}
    </Text>
  );
}
