import type { Parent } from '@rollbook/core/children/schema';
import { ParentLinkButton } from '@/src/features/parents/ParentLinkButton';
import { ParentLinkStatus } from '@/src/features/parents/ParentLinkStatus';

/** What became of a contact's invite, and the way to her link. */
export function ContactInvite({ parent }: { parent: Parent }) {
  return (
    <>
      <ParentLinkStatus parentId={parent.id} />
      <ParentLinkButton parent={parent} />
    </>
  );
}
