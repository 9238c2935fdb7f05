import keyIcon from '@iconify-icons/mdi/key-outline';
import linkIcon from '@iconify-icons/mdi/link-variant';
import { staffApi } from '@rollbook/core/staff/api';
import { assignmentSchema, type Member } from '@rollbook/core/staff/schema';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDialog } from '@/components/forms/FormDialog';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { unlessGone } from '@/src/backlog/gone';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { AssignmentFields } from './AssignmentFields';
import { HandedLink, nameOf } from './HandedLink';
import { MemberStatus } from './MemberStatus';

export function MemberDialog({ member, onClose }: { member: Member; onClose: () => void }) {
  const t = useT('staff');
  const tCommon = useT('common');
  const { run, busy, failure } = useAction();
  const [confirm, question] = useConfirm();
  const [link, setLink] = useState<{ kind: 'inviteLink' | 'resetLink'; url: string }>();
  const { id, role, locationIds, classIds } = member;
  const params = { id };
  const joined = member.status === 'active';
  const form = useForm({
    schema: assignmentSchema,
    defaults: { role, locationIds, classIds },
    onSubmit: (values, seen) => changeWorkspace(staffApi.update, { params, body: { ...values, seen } }).then(onClose),
  });
  const demoting = useWatch({ control: form.control, name: 'role' }) === 'teacher' && role === 'manager' && joined;

  async function reinvite() {
    const asked = { title: t('newInviteLink'), text: t('replacesLink'), action: t('createInvitation') };
    if (member.invitation && !(await confirm(asked))) return;
    setLink({ kind: 'inviteLink', url: (await change(staffApi.reinvite, { params })).inviteUrl });
  }

  async function makeResetLink() {
    setLink({ kind: 'resetLink', url: (await change(staffApi.resetLink, { params })).url });
  }

  async function remove() {
    const title = t('removeTitle', { name: nameOf(member) });
    const text = joined ? t('removeAbout') : undefined;
    if (!(await confirm({ title, text, action: tCommon('remove'), danger: true }))) return;
    await changeWorkspace(staffApi.remove, { params }).catch(unlessGone);
    onClose();
  }

  return (
    <FormDialog title={nameOf(member)} form={form} onClose={onClose}>
      <MemberStatus member={member} />
      {link ? (
        <HandedLink {...link} member={member} />
      ) : (
        <Button
          kind="secondary"
          icon={joined ? keyIcon : linkIcon}
          label={t(joined ? 'resetLink' : 'newInviteLink')}
          disabled={busy}
          onPress={() => run(joined ? makeResetLink : reinvite)}
        />
      )}
      <AssignmentFields form={form} />
      {demoting && <Callout text={t('demoteAbout')} />}
      {failure}
      <Button
        kind="danger"
        label={t(joined ? 'removeFromStaff' : 'withdraw')}
        disabled={busy}
        onPress={() => run(remove)}
      />
      {question}
    </FormDialog>
  );
}
