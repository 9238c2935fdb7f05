import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useFaultText, useT } from '@/src/locales/language';
import { nameOf, type Drafts } from './drafts';

/** Says which grades the server does not have, and why. */
export function Unsaved({ drafts }: { drafts: Drafts }) {
  const t = useT('gradebook');
  const shared = useT('common');
  const faultText = useFaultText();
  const failed = Object.values(useStore(drafts.store)).flatMap((draft) => (draft?.state === 'failed' ? draft : []));

  // A value that is not on its scale comes first and alone: Retry cannot mend it, and Discard must spare the others.
  const refused = failed.filter(({ fault }) => typeof fault === 'string');
  const [first, ...others] = refused.length > 0 ? refused.slice(0, 1) : failed;
  if (!first) return null;
  const named = [first, ...others];
  const cell =
    others.length > 0 ? t('andMore', { cell: nameOf(first.cell), count: others.length }) : nameOf(first.cell);
  return (
    <Callout tone="bad" text={t('notSaved', { cell, cause: faultText(first.fault) })}>
      {refused.length === 0 && (
        <Button label={shared('retry')} onPress={() => named.forEach((each) => drafts.save(each.cell, each.text))} />
      )}
      <Button
        kind="secondary"
        label={shared('discard')}
        onPress={() => named.forEach((each) => drafts.discard(each.cell))}
      />
    </Callout>
  );
}
