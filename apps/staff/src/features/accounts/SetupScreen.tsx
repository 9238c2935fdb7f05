import { institutionApi } from '@rollbook/core/institution/api';
import { setupSchema } from '@rollbook/core/institution/schema';
import { getCalendars, getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { FormActions } from '@/components/forms/FormActions';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Landing } from '@/src/features/frame/Landing';
import { CurrencySelect } from '@/src/features/institution/CurrencySelect';
import { TimeZoneSelect } from '@/src/features/institution/TimeZoneSelect';
import { useT } from '@/src/locales/language';
import { request } from '@/src/services/http';
import { refreshProfile } from '@/src/services/session';
import { useSession } from '@/src/state/session';

function SetupForm() {
  const t = useT('accounts');
  const form = useForm({
    schema: setupSchema,
    defaults: {
      name: '',
      currency: getLocales()[0]?.currencyCode ?? '',
      locationName: t('mainBuilding'),
      timeZone: getCalendars()[0]?.timeZone ?? '',
    },
    // The profile is read after a failure too: only the reply may have been lost.
    onSubmit: (body) => request(institutionApi.create, { body }).finally(refreshProfile),
  });
  return (
    <Screen narrow header={<Header title={t('setup')} onBack={() => router.replace('/welcome')} />}>
      <Card label={t('institution')}>
        <FormText
          form={form}
          name="name"
          label={t('institutionName')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormField form={form} name="currency">
          {(field) => <CurrencySelect {...field} />}
        </FormField>
        <Text variant="label" level={2}>
          {t('firstLocation')}
        </Text>
        <FormText form={form} name="locationName" label={t('locationName')} selectTextOnFocus />
        <FormField form={form} name="timeZone">
          {(field) => <TimeZoneSelect {...field} label={t('timeZone')} />}
        </FormField>
        <FormActions form={form} label={t('finishSetup')} />
      </Card>
    </Screen>
  );
}

export function SetupScreen() {
  return useSession((state) => state.profile?.workspace === null) ? <SetupForm /> : <Landing />;
}
