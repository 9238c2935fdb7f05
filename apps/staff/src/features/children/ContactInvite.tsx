import linkIcon from '@iconify-icons/mdi/link-variant';
import type { Parent } from '@rollbook/core/children/schema';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ParentLinkDialog } from '@/src/features/parents/ParentLinkDialog';
import { ParentLinkStatus } from '@/src/features/parents/ParentLinkStatus';
import { useT } from '@/src/locales/language';
import { childStrings } from './strings';

/** What became of a contact's invite, and the way to her link. */
export function ContactInvite({ parent }: { parent: Parent }) {
  const label = useT(childStrings)('privateLink');
  const [open, setOpen] = useState(false);
  return (
    <>
      <ParentLinkStatus parentId={parent.id} />
      <Button
        kind="secondary"
        icon={linkIcon}
        label={label}
        aria-label={`${label}: ${parent.name}`}
        onPress={() => setOpen(true)}
      />
      {open && <ParentLinkDialog parent={parent} onClose={() => setOpen(false)} />}
    </>
  );
}
