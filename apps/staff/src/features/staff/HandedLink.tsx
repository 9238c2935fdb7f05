import type { Member } from '@rollbook/core/staff/schema';
import { CopyLink } from '@/components/ui/CopyLink';
import { Text } from '@/components/ui/Text';
import { useT } from '@/src/locales/language';

export const nameOf = (member: Member) => member.name ?? member.email;

/** A link that a manager has just made. The server keeps only its hash, so it cannot be shown again. */
export function HandedLink({ kind, member, url }: { kind: 'inviteLink' | 'resetLink'; member: Member; url: string }) {
  const t = useT('staff');
  return (
    <>
      <CopyLink label={t(kind)} url={url} />
      <Text>{t(`${kind}About`, { name: nameOf(member) })}</Text>
    </>
  );
}
