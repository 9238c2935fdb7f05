import emailIcon from '@iconify-icons/mdi/email-outline';
import qrIcon from '@iconify-icons/mdi/qrcode';
import { contactsApi } from '@rollbook/core/contacts/api';
import { needsLink, type ListedContact } from '@rollbook/core/contacts/schema';
import { Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useFormats, useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { useWorkspace } from '@/src/state/workspace';
import { printSlips } from './print-slips';

const classOf = (contact: ListedContact) => contact.children[0]?.className ?? '';
const childOf = (contact: ListedContact) => contact.children[0]?.name ?? '';

/** Mails or prints a link for each of the listed contacts who has not opened one. */
export function HandOutLinks({ contacts, canMail }: { contacts: ListedContact[]; canMail: boolean }) {
  const t = useT('contactList');
  const { compare } = useFormats();
  const institution = useWorkspace().institution.name;
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  const waiting = contacts.filter(needsLink);
  const parentIds = waiting.flatMap(({ id, email }) => (email ? id : []));
  if (waiting.length === 0) return null;

  const mailLabel = t('mail', { total: parentIds.length });
  async function mail() {
    if (!(await confirm({ title: mailLabel, text: t('mailAbout'), action: t('send') }))) return;
    const { emailed } = await change(contactsApi.invite, { body: { parentIds, keepLinks: true } });
    toast(t('mailed', { total: emailed }));
  }
  // Slips go home with the children, so they come off the printer class by class.
  const inHandOutOrder = () =>
    [...waiting].sort((a, b) => compare(classOf(a), classOf(b)) || compare(childOf(a), childOf(b)));

  return (
    <Card>
      <Text variant="row">{t('waiting', { total: waiting.length })}</Text>
      <Text variant="small">{t(canMail ? 'handOut' : 'handOutOnPaper')}</Text>
      <Row wrap>
        {canMail && parentIds.length > 0 && (
          <Button icon={emailIcon} label={mailLabel} disabled={busy} onPress={() => run(mail)} />
        )}
        <Button
          kind={canMail ? 'secondary' : 'action'}
          icon={qrIcon}
          label={t('print', { total: waiting.length })}
          disabled={busy}
          onPress={() => run(() => printSlips(inHandOutOrder(), t('slips'), institution))}
        />
      </Row>
      {failure}
      {question}
    </Card>
  );
}
