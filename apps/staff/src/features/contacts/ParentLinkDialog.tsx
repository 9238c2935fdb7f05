import emailIcon from '@iconify-icons/mdi/email-outline';
import linkIcon from '@iconify-icons/mdi/link-variant';
import qrIcon from '@iconify-icons/mdi/qrcode';
import type { Contact } from '@rollbook/core/children/schema';
import { contactsApi } from '@rollbook/core/contacts/api';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { CopyLink } from '@/components/ui/CopyLink';
import { Dialog } from '@/components/ui/Dialog';
import { Loaded } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { LinkPills, useLinkState } from './ParentLinkStatus';

interface Props {
  parent: Pick<Contact, 'id' | 'name'>;
  onClose: () => void;
  /** Offers a slip, whose link ends no other. */
  printSlip?: () => Promise<void>;
}

/** For managers: make, mail or revoke the link to a parent's page. */
export function ParentLinkDialog({ parent, onClose, printSlip }: Props) {
  const t = useT('contacts');
  const input = { params: { id: parent.id } };
  const query = useLinkState(parent.id);
  const [url, setUrl] = useState<string>();
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();

  /** Asks first when there is a working link to end. */
  function endLink(title: string, action: string, work: () => Promise<{ url?: string } | void>) {
    run(async () => {
      const text = t('stopsAtOnce', { name: parent.name });
      if (query.data?.active && !(await confirm({ title, text, action, danger: true }))) return;
      setUrl((await work())?.url);
    });
  }
  const make = () => endLink(t('replaceTitle'), t('replace'), () => change(contactsApi.link, input));
  const mail = () =>
    endLink(t('replaceTitle'), t('replace'), async () => {
      await change(contactsApi.invite, { body: { parentIds: [parent.id] } });
    });
  const revoke = () => endLink(t('revokeTitle'), t('revoke'), () => change(contactsApi.revokeLink, input));

  return (
    <Dialog title={t('title', { name: parent.name })} onClose={onClose}>
      <Text variant="long">{t('about')}</Text>
      {url && (
        <>
          <CopyLink label={t('link')} url={url} />
          <Callout text={t('shownOnce')} />
        </>
      )}
      <Loaded query={query}>
        {(state) => (
          <>
            <LinkPills {...state} />
            {state.cannotMail && !url && <Callout tone="neutral" text={t(state.cannotMail)} />}
            {failure}
            {!url && <Button icon={linkIcon} label={t('make')} disabled={busy} onPress={make} />}
            {!state.cannotMail && (
              <Button kind="secondary" icon={emailIcon} label={t('mail')} disabled={busy} onPress={mail} />
            )}
            {printSlip && (
              <Button
                kind="secondary"
                icon={qrIcon}
                label={t('print')}
                disabled={busy}
                onPress={() => run(printSlip)}
              />
            )}
            {state.active && <Button kind="danger" label={t('revoke')} disabled={busy} onPress={revoke} />}
            {state.active && !url && <Text variant="small">{t('replaces')}</Text>}
          </>
        )}
      </Loaded>
      {question}
    </Dialog>
  );
}
