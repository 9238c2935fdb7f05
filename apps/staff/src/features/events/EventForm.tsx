import * as z from 'zod';
import { eventsApi } from '@rollbook/core/events/api';
import { joinMoment } from '@rollbook/core/events/rules';
import { eventInputSchema, type EventDetail } from '@rollbook/core/events/schema';
import { dateIn } from '@rollbook/core/shared/dates';
import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { FormActions } from '@/components/forms/FormActions';
import { FormField, FormText } from '@/components/forms/FormField';
import { NOT_SAVED, useForm } from '@/components/forms/useForm';
import { Column, Row } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { DateField } from '@/components/ui/DatePicker';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { TimeField } from '@/components/ui/TimeField';
import { useConfirm } from '@/components/ui/useConfirm';
import { goBack } from '@/src/features/frame/navigation';
import { useFormats, useT } from '@/src/locales/language';
import { change } from '@/src/services/queries';
import { serverNow, useToday } from '@/src/state/clock';
import { useClasses, useLocation, useWorkspace } from '@/src/state/workspace';

const typedMoment = z.object({ date: z.string().trim(), time: z.string().trim() });
type Moment = z.input<typeof typedMoment>;
const BLANK: Moment = { date: '', time: '' };

/** The endpoint's schema, with each moment typed as a date and a time. */
const formSchema = eventInputSchema.extend({
  start: typedMoment.transform(joinMoment).pipe(eventInputSchema.shape.start),
  end: typedMoment.transform(joinMoment).pipe(eventInputSchema.shape.end),
  rsvpDeadline: typedMoment
    .transform(({ date, time }): string | null | undefined =>
      date || time ? joinMoment({ date, time: time || '23:59' }) : null,
    )
    .pipe(eventInputSchema.shape.rsvpDeadline),
});

interface MomentProps {
  name: 'start' | 'end' | 'rsvpDeadline';
  value: Moment;
  onChange: (value: Moment) => void;
  error: string | undefined;
}

function MomentField({ name, value, onChange, error }: MomentProps) {
  const t = useT('events');
  const today = useToday(useLocation().timeZone);
  const scale = useTextScale();
  return (
    <Column gap="xs">
      <Row wrap style={styles.moment}>
        <View style={[styles.date, { flexBasis: 176 * scale }]}>
          <DateField
            label={t(`${name}Date`)}
            today={today}
            value={value.date}
            onChange={(date) => onChange({ ...value, date })}
          />
        </View>
        <View style={[styles.time, { flexBasis: 104 * scale }]}>
          <TimeField label={t(`${name}Time`)} value={value.time} onChange={(time) => onChange({ ...value, time })} />
        </View>
      </Row>
      {error && (
        <Text role="alert" color="error">
          {error}
        </Text>
      )}
    </Column>
  );
}

/** What to ask before saving a new start: it lies in the past, or it clears the answers. */
function useQuestion(event: EventDetail | undefined) {
  const t = useT('events');
  const action = useT('common')('save');
  const formats = useFormats();
  const here = useLocation();
  const [opened] = useState(event);
  const timeZone = opened?.timeZone ?? here.timeZone;
  return (start: string) => {
    if (opened && start === joinMoment(opened.local.start)) return undefined;
    const now = serverNow();
    const clock = { date: dateIn(timeZone, now), time: formats.instant(now, 'time', timeZone) };
    if (start < joinMoment(clock)) return { title: t('pastTitle'), text: t('pastText'), action };
    if (!opened || start.startsWith(opened.local.start.date)) return undefined;
    const notEmailed = opened.notEmailed > 0 && t('notEmailed', { total: opened.notEmailed });
    return { title: t('moveTitle'), text: [t('moveText'), notEmailed].filter(Boolean).join('\n\n'), action };
  };
}

/** Adds an event for `classIds`, or edits `event`. */
export function EventForm({ classIds, event }: { classIds: string[]; event?: EventDetail }) {
  const t = useT('events');
  const shared = useT('common');
  const [id] = useState(() => event?.id ?? uuid());
  const optional = (key: 'place' | 'description') => shared('optional', { label: t(key) });

  const [confirm, question] = useConfirm();
  const questionAbout = useQuestion(event);
  const form = useForm({
    schema: formSchema,
    defaults: {
      classIds,
      title: event?.title ?? '',
      start: event?.local.start ?? BLANK,
      end: event?.local.end ?? BLANK,
      place: event?.place ?? '',
      description: event?.description ?? '',
      rsvpDeadline: event?.local.rsvpDeadline ?? BLANK,
    },
    async onSubmit(body, seen) {
      const asked = questionAbout(body.start);
      if (asked && !(await confirm(asked))) return NOT_SAVED;
      if (event) {
        await change(eventsApi.update, { params: { id }, body: { ...body, seen } });
        return goBack(`/event/${id}`);
      }
      await change(eventsApi.create, { body: { ...body, id } });
      router.replace(`/event/${id}`);
    },
  });

  const here = useClasses();
  // An invited class may be archived by now, or at another location than the switcher shows.
  const invited = [...classIds, ...useWatch({ control: form.control, name: 'classIds' })];
  const elsewhere = useWorkspace().classes.filter((each) => invited.includes(each.id) && !here.includes(each));
  const options = [...here, ...elsewhere].map((each) => ({ value: each.id, label: each.name }));

  /** An event of one day needs its date only once. */
  function followStart(before: Moment, { date }: Moment) {
    const end = form.getValues('end');
    if (end.date === before.date)
      form.setValue('end', { ...end, date }, { shouldValidate: form.formState.isSubmitted });
  }

  return (
    <>
      <OfflineCallout />
      <Card>
        <FormText form={form} name="title" label={t('title')} autoComplete="off" />
        <FormField form={form} name="start">
          {(field) => (
            <MomentField
              {...field}
              name="start"
              onChange={(start) => {
                followStart(field.value, start);
                field.onChange(start);
              }}
            />
          )}
        </FormField>
        <FormField form={form} name="end">
          {(field) => <MomentField {...field} name="end" />}
        </FormField>
        <FormText form={form} name="place" label={optional('place')} />
        <FormText form={form} name="description" label={optional('description')} multiline />
      </Card>
      <Card>
        <FormField form={form} name="classIds">
          {(field) => <Choices {...field} label={t('classes')} options={options} />}
        </FormField>
        <FormField form={form} name="rsvpDeadline">
          {(field) => <MomentField {...field} name="rsvpDeadline" />}
        </FormField>
        <Text variant="small" color="hint">
          {t('deadlineHint')}
        </Text>
        <FormActions form={form} label={event ? undefined : t('invite')} />
      </Card>
      {question}
    </>
  );
}

const styles = StyleSheet.create({
  moment: { alignItems: 'flex-start' },
  date: { flexGrow: 3, flexShrink: 1 },
  time: { flexGrow: 1 },
});
