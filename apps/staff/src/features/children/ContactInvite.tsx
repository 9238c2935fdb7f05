import type { Parent } from '@rollbook/core/children/schema';
import { ParentLinkButton } from '@/src/features/contacts/ParentLinkButton';
import { ParentLinkStatus } from '@/src/features/contacts/ParentLinkStatus';

/** What became of a contact's invite, and the way to that contact's link. */
export function ContactInvite({ parent }: { parent: Parent }) {
  return (
    <>
      <ParentLinkStatus parentId={parent.id} />
      <ParentLinkButton parent={parent} />
    </>
  );
}
