import { childrenApi } from '@rollbook/core/children/api';
import { fullName } from '@rollbook/core/children/names';
import { newChildSchema, type Child, type ChildDetail, type Parent } from '@rollbook/core/children/schema';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { FormActions } from '@/components/forms/FormActions';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DatePicker';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { goBack } from '@/src/features/frame/navigation';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { ClassSelect } from './ClassSelect';
import { ContactFields } from './ContactFields';
import { ContactInvite } from './ContactInvite';
import { Enrolments } from './Enrolments';

const addressOf = ({ email, phone }: Parent) => [email, phone].filter(Boolean).join(' · ');

function InvitesDialog({ child, onClose }: { child: Child; onClose: () => void }) {
  const t = useT('children');
  const done = <Button grow label={useT('common')('done')} onPress={onClose} />;
  return (
    <Dialog title={t('savedChild', { name: fullName(child) })} onClose={onClose} footer={done}>
      <Text variant="long">{t('invitesAbout')}</Text>
      {child.parents.map((parent) => (
        <Card key={parent.id} title={parent.name}>
          <Text>{addressOf(parent)}</Text>
          <ContactInvite parent={parent} />
        </Card>
      ))}
    </Dialog>
  );
}

/** Adds a child to `classId`, or edits `child`. */
export function ChildForm({ classId, child }: { classId: string; child?: ChildDetail }) {
  const t = useT('children');
  const today = useToday(useLocation().timeZone);
  const [id] = useState(() => child?.id ?? uuid());
  const [saved, setSaved] = useState<Child>();
  const start = child?.enrolments[0]?.from;
  const leave = ({ classId }: Child) => goBack(`/class/${classId}/children`);

  const form = useForm({
    schema: newChildSchema,
    defaults: {
      classId,
      firstName: child?.firstName ?? '',
      lastName: child?.lastName ?? '',
      birthDate: child?.birthDate ?? '',
      startsOn: child ? start : today,
      parents: child?.parents ?? [],
    },
    async onSubmit({ classId, ...body }) {
      const stored = await (child
        ? changeWorkspace(childrenApi.update, { params: { id }, body })
        : changeWorkspace(childrenApi.create, { body: { ...body, id, classId } }));
      const known = child?.parents.map(addressOf) ?? [];
      const parents = stored.parents.filter((parent) => !known.includes(addressOf(parent)));
      if (parents.length > 0) return setSaved({ ...stored, parents });
      toast(t('savedChild', { name: fullName(stored) }));
      leave(stored);
    },
  });

  // A move made from this screen can change the first day.
  const { setValue } = form;
  const editing = Boolean(child);
  useEffect(() => void (editing && setValue('startsOn', start)), [editing, start, setValue]);

  return (
    <>
      <Card>
        <FormText
          form={form}
          name="firstName"
          label={t('firstName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormText
          form={form}
          name="lastName"
          label={t('lastName')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormField form={form} name="birthDate">
          {(field) => <DateField {...field} label={t('birthDate')} today={today} />}
        </FormField>
        {!child && (
          <FormField form={form} name="classId">
            {(field) => <ClassSelect {...field} />}
          </FormField>
        )}
        {(!child || start) && (
          <FormField form={form} name="startsOn">
            {(field) => <DateField {...field} label={t('startsOn')} today={today} />}
          </FormField>
        )}
      </Card>
      {child && <Enrolments child={child} today={today} />}
      <ContactFields form={form} stored={child?.parents ?? []} />
      <Card>
        <FormActions form={form} />
      </Card>
      {saved && (
        <InvitesDialog
          child={saved}
          onClose={() => {
            setSaved(undefined);
            leave(saved);
          }}
        />
      )}
    </>
  );
}
