import linkIcon from '@iconify-icons/mdi/link-variant';
import type { Contact } from '@rollbook/core/children/schema';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useT } from '@/src/locales/language';
import { ParentLinkDialog } from './ParentLinkDialog';

/** For managers: the way to a parent's private link. */
export function ParentLinkButton({ parent }: { parent: Contact }) {
  const t = useT('contacts');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon={linkIcon}
        label={t('link')}
        aria-label={t('title', { name: parent.name })}
        onPress={() => setOpen(true)}
      />
      {open && <ParentLinkDialog parent={parent} onClose={() => setOpen(false)} />}
    </>
  );
}
