import type { Member } from '@rollbook/core/staff/schema';
import { Row } from '@/components/layout/Flex';
import { MailPill } from '@/components/ui/MailPill';
import { Pill } from '@/components/ui/Pill';
import { useT } from '@/src/locales/language';

export function MemberStatus({ member: { status, invitation } }: { member: Member }) {
  const t = useT('staff');
  return (
    <Row wrap gap="xs">
      {status === 'active' ? (
        <Pill tone="good" label={t('active')} />
      ) : (
        <>
          <Pill tone="waiting" label={t('invited')} />
          {invitation ? <MailPill state={invitation.mail} /> : <Pill tone="bad" label={t('expired')} />}
        </>
      )}
    </Row>
  );
}
