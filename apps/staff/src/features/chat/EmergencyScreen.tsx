import { emergencySchema, type Emergency, type Message, type OpenEmergency } from '@rollbook/core/chat/schema';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormActions } from '@/components/forms/FormActions';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { LoadState } from '@/components/ui/Loaded';
import { OfflineCallout } from '@/components/ui/OfflineCallout';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Contacts } from '@/src/features/contacts/Contacts';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { ApiError, isOffline } from '@/src/services/api-error';
import { useOnline } from '@/src/state/connection';
import { useOpenEmergencies } from './counts';
import { useChildOptions } from './useChildOptions';
import { useEmergency } from './useEmergency';
import { useWhen } from './useWhen';

/** Keeps a colleague, or the teacher after a restart, from alerting the family about the same thing again. */
function AlreadyOpen({ emergency, first }: { emergency: OpenEmergency; first: Message }) {
  const t = useT('chat');
  const when = useWhen(emergency.timeZone);
  return (
    <Callout text={t('alreadyOpen', { when: when(first.createdAt), words: first.body })}>
      <Button kind="secondary" label={t('openThread')} onPress={() => router.replace(`/chat/${emergency.id}`)} />
    </Callout>
  );
}

/** Nothing is sent until a child is chosen and something is written, so a stray tap does no harm. */
export function EmergencyScreen({ childId = '' }: { childId?: string }) {
  const t = useT('chat');
  const { options, query } = useChildOptions();
  const { attempt, raise } = useEmergency();
  const emergencies = useOpenEmergencies();
  const online = useOnline();
  const [sentOnline, setSentOnline] = useState(false);

  async function onSubmit(emergency: Emergency) {
    // The address may name a child who has left or is at another location, and the field then looks empty.
    if (!options.some((option) => option.value === emergency.childId))
      throw new ApiError(422, { code: 'invalid', fields: { childId: 'required' } });
    if (online) setSentOnline(true);
    await raise(emergency);
  }

  const form = useForm({ schema: emergencySchema, defaults: { childId, body: '' }, onSubmit });
  const [chosenId, typed] = useWatch({ control: form.control, name: ['childId', 'body'] });
  const chosen = options.find((option) => option.value === chosenId);
  const open = emergencies.find((emergency) => emergency.childId === chosenId);
  const arrived = open !== undefined && open.id === attempt?.id;
  if (attempt && (attempt.answered || (arrived && open.firstMessage?.body === typed.trim())))
    return <Redirect href={`/chat/${attempt.id}`} />;

  // Without an answer nobody knows whether the emergency was raised, so "You're offline" might be wrong.
  const unanswered = isOffline(form.failure);
  return (
    <StaffScreen narrow title={t('emergency')} parent="/chat">
      <Card>
        <Text variant="long">{t('explanation')}</Text>
        {options.length === 0 && (query.data ? <Callout text={t('noChildren')} /> : <LoadState query={query} />)}
        <FormField form={form} name="childId">
          {(field) => <Select {...field} label={t('child')} options={options} />}
        </FormField>
        {open?.firstMessage && <AlreadyOpen emergency={open} first={open.firstMessage} />}
        <FormText multiline form={form} name="body" label={t('whatHappened')} />
        {!sentOnline && <OfflineCallout />}
        {unanswered && !arrived && <Callout tone="bad" text={t('unanswered')} />}
        <FormActions form={unanswered ? { ...form, failure: undefined } : form} label={t('sendEmergency')} />
      </Card>
      {chosen && (
        <Card label={t('orCall')}>
          <Contacts contacts={chosen.contacts} />
        </Card>
      )}
    </StaffScreen>
  );
}
