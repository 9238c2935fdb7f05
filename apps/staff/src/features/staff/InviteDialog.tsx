import { staffApi } from '@rollbook/core/staff/api';
import { invitationSchema, type InvitedMember, type Member } from '@rollbook/core/staff/schema';
import { useState } from 'react';
import { FormDialog } from '@/components/forms/FormDialog';
import { useForm, useNewId } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmailField } from '@/src/features/accounts/fields';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { useLocation } from '@/src/state/workspace';
import { AssignmentFields } from './AssignmentFields';
import { HandedLink } from './HandedLink';
import { MemberStatus } from './MemberStatus';

/** `members` is the live list, which says how the invitation's mail has fared since. */
export function InviteDialog({ members, onClose }: { members: Member[]; onClose: () => void }) {
  const t = useT('staff');
  const done = useT('common')('done');
  const [invited, setInvited] = useState<InvitedMember>();
  const id = useNewId();
  const form = useForm({
    schema: invitationSchema,
    defaults: { email: '', role: 'teacher', locationIds: [useLocation().id], classIds: [] },
    onSubmit: (body) => change(staffApi.invite, { body: { ...body, id } }).then(setInvited),
  });
  if (invited) {
    return (
      <Dialog
        title={invited.email}
        onClose={onClose}
        footer={<Button grow kind="secondary" label={done} onPress={onClose} />}
      >
        <MemberStatus member={members.find((each) => each.id === invited.id) ?? invited} />
        <HandedLink kind="inviteLink" member={invited} url={invited.inviteUrl} />
      </Dialog>
    );
  }
  return (
    <FormDialog title={t('inviteTitle')} form={form} submitLabel={t('createInvitation')} onClose={onClose}>
      <EmailField form={form} ofOther />
      <AssignmentFields form={form} />
    </FormDialog>
  );
}
