import { fullName } from '@rollbook/core/children/names';
import { childInputSchema, type Child, type ChildDetail, type Parent } from '@rollbook/core/children/schema';
import { caseless } from '@rollbook/core/shared/text';
import { useEffect, useState, type ReactNode } from 'react';
import { FormActions } from '@/components/forms/FormActions';
import { FormField, FormText } from '@/components/forms/FormField';
import { NOT_SAVED, useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DatePicker';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { toast } from '@/components/ui/Toast';
import { goBack } from '@/src/features/frame/navigation';
import { useFormats, useT } from '@/src/locales/language';
import { useToday } from '@/src/state/clock';
import { useLocation } from '@/src/state/workspace';
import { BookedDaysField } from './BookedDays';
import { ClassSelect } from './ClassSelect';
import { ContactFields } from './ContactFields';
import { ContactInvite } from './ContactInvite';
import { Enrolments } from './Enrolments';
import { useSaveChild } from './useSaveChild';

const addressOf = ({ email, phone }: Pick<Parent, 'email' | 'phone'>) => [email, phone].filter(Boolean).join(' · ');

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

interface Props {
  classId: string;
  child?: ChildDetail;
  comeBackNote?: ReactNode;
}

/** Adds a child to `classId`, or edits `child`. */
export function ChildForm({ classId, child, comeBackNote }: Props) {
  const t = useT('children');
  const today = useToday(useLocation().timeZone);
  const formats = useFormats();
  const [save, question] = useSaveChild(child?.id);
  const [saved, setSaved] = useState<Child>();
  const [knownAddresses] = useState(() => child?.parents.map(addressOf) ?? []);
  const start = child?.enrolments[0]?.from;
  const bookedFrom = child?.bookings.at(-1)?.from;
  const bookingHint =
    bookedFrom && bookedFrom > today ? t('bookedPlanned', { date: formats.date(bookedFrom) }) : t('bookedFromToday');
  const leave = ({ classId }: Child) => goBack(`/class/${classId}/children`);

  const form = useForm({
    schema: childInputSchema,
    defaults: {
      classId,
      firstName: child?.firstName ?? '',
      lastName: child?.lastName ?? '',
      birthDate: child?.birthDate ?? '',
      startsOn: child ? start : today,
      bookedDays: child?.bookedDays ?? null,
      careNote: child?.careNote ?? '',
      parents: child?.parents ?? [],
    },
    async onSubmit(values, seen) {
      const stored = await save(values, seen);
      if (!stored) return NOT_SAVED;
      // Only a contact whose address was typed here has a new invite to tell of.
      const typed = values.parents.filter((contact) => !knownAddresses.includes(addressOf(contact)));
      const parents = stored.parents.filter(
        (parent) =>
          !knownAddresses.includes(addressOf(parent)) &&
          typed.some(({ name }) => caseless(name) === caseless(parent.name)),
      );
      if (parents.length > 0) return setSaved({ ...stored, parents });
      toast(t('savedChild', { name: fullName(stored) }));
      leave(stored);
    },
  });

  // A move made from this screen can change the first day. What the manager has typed there stays.
  const { resetField, getFieldState } = form;
  const editing = Boolean(child);
  useEffect(() => {
    if (editing && !getFieldState('startsOn').isDirty) resetField('startsOn', { defaultValue: start });
  }, [editing, start, resetField, getFieldState]);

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
      <Card>
        <FormField form={form} name="bookedDays">
          {(field) => <BookedDaysField {...field} hint={child && bookingHint} />}
        </FormField>
        <FormText form={form} name="careNote" label={t('careNote')} hint={t('careNoteHint')} multiline />
      </Card>
      {child && <Enrolments child={child} today={today} comeBackNote={comeBackNote} />}
      <ContactFields form={form} stored={child?.parents ?? []} />
      <Card>
        <FormActions form={form} />
      </Card>
      {question}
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
