import { chatApi } from '@rollbook/core/chat/api';
import { emergencySchema, type Emergency } from '@rollbook/core/chat/schema';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { FormActions } from '@/components/forms/FormActions';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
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
import { change } from '@/src/services/queries';
import { useChildOptions } from './useChildOptions';

/** Nothing is sent until a child is chosen and something is written, so a stray tap does no harm. */
export function EmergencyScreen({ childId = '' }: { childId?: string }) {
  const t = useT('chat');
  const { options, query } = useChildOptions();
  const attempt = useRef<Required<Emergency>>(undefined);

  async function onSubmit({ childId, body }: Emergency) {
    // The address may name a child who has left or is at another location, and the field then looks empty.
    if (!options.some((option) => option.value === childId))
      throw new ApiError(422, { code: 'invalid', fields: { childId: 'required' } });
    const last = attempt.current;
    const sent = last?.childId === childId && last.body === body ? last : { id: uuid(), childId, body };
    attempt.current = sent;
    await change(chatApi.emergency, { body: sent }).catch((error: unknown) => {
      // The thread is open all the same, and shows which number was left out.
      if (!(error instanceof ApiError && error.code === 'smsLimit')) throw error;
    });
    router.replace(`/chat/${sent.id}`);
  }

  const form = useForm({ schema: emergencySchema, defaults: { childId, body: '' }, onSubmit });
  const chosenId = useWatch({ control: form.control, name: 'childId' });
  const chosen = options.find((option) => option.value === chosenId);
  return (
    <StaffScreen narrow title={t('emergency')} parent="/chat">
      <Card>
        <Text variant="long">{t('explanation')}</Text>
        {options.length === 0 && (query.data ? <Callout text={t('noChildren')} /> : <LoadState query={query} />)}
        <FormField form={form} name="childId">
          {(field) => <Select {...field} label={t('child')} options={options} />}
        </FormField>
        <FormText multiline form={form} name="body" label={t('whatHappened')} />
        {!isOffline(form.failure) && <OfflineCallout />}
        <FormActions form={form} label={t('sendEmergency')} />
      </Card>
      {chosen && (
        <Card label={t('orCall')}>
          <Contacts contacts={chosen.contacts} />
        </Card>
      )}
    </StaffScreen>
  );
}
