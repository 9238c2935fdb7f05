import { contactsApi } from '@rollbook/core/contacts/api';
import type { LinkState } from '@rollbook/core/contacts/schema';
import { Row } from '@/components/layout/Flex';
import { MailPill } from '@/components/ui/MailPill';
import { Pill } from '@/components/ui/Pill';
import { useT } from '@/src/locales/language';
import { useApi } from '@/src/services/queries';

const MAIL_POLL_MS = 2000;

export const useLinkState = (id: string) =>
  useApi(
    contactsApi.linkState,
    { params: { id } },
    {
      refetchInterval: ({ state }) => state.data?.mail?.status === 'queued' && MAIL_POLL_MS,
    },
  );

export function LinkPills({ active, inviteStatus, mail }: LinkState) {
  const t = useT('contacts');
  return (
    <Row wrap role="status">
      <Pill label={t(active ? 'active' : 'inactive')} tone={active ? 'good' : 'neutral'} />
      <MailPill state={mail?.status} />
      {active && <Pill label={t(inviteStatus)} tone={inviteStatus === 'accepted' ? 'good' : 'waiting'} />}
    </Row>
  );
}

/** For managers: whether a parent has a link, whether it was mailed, and whether one has been used. */
export function ParentLinkStatus({ parentId }: { parentId: string }) {
  const { data } = useLinkState(parentId);
  return data ? <LinkPills {...data} /> : null;
}
