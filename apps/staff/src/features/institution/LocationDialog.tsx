import { institutionApi } from '@rollbook/core/institution/api';
import { locationInputSchema, type Location } from '@rollbook/core/institution/schema';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { useForm, useNewId } from '@/components/forms/useForm';
import { Select } from '@/components/ui/Select';
import { useFormats, useT } from '@/src/locales/language';
import { useLocation } from '@/src/state/workspace';
import { changeWorkspace } from './change-workspace';
import { TimeZoneSelect } from './TimeZoneSelect';
import { useAtlas } from './useAtlas';
import { WeekdayChoices } from './WeekdayChoices';

/** Edits `location`, or adds one that starts out like the chosen one. */
export function LocationDialog({ location, onClose }: { location?: Location; onClose: () => void }) {
  const t = useT('locations');
  const formats = useFormats();
  const chosen = useLocation();
  const { timeZone, country, openWeekdays } = location ?? chosen;
  const { timeZones = [], countries = [] } = useAtlas().data ?? {};
  const id = useNewId();
  const form = useForm({
    schema: locationInputSchema,
    defaults: { name: location?.name ?? '', timeZone, country, openWeekdays },
    async onSubmit(body, seen) {
      if (location)
        await changeWorkspace(institutionApi.updateLocation, { params: { id: location.id }, body: { ...body, seen } });
      else await changeWorkspace(institutionApi.addLocation, { body: { ...body, id } });
      onClose();
    },
  });
  const countryOptions = countries
    .map(({ code, name }) => ({ value: code, label: name }))
    .sort((a, b) => formats.compare(a.label, b.label));
  return (
    <FormDialog title={t(location ? 'edit' : 'add')} form={form} onClose={onClose}>
      <FormText form={form} name="name" label={t('name')} autoFocus={!location} />
      <FormField form={form} name="timeZone">
        {(field) => (
          <TimeZoneSelect
            {...field}
            label={t('timeZone')}
            onChange={(zone) => {
              field.onChange(zone);
              const ofZone = timeZones.find((each) => each.name === zone)?.country;
              if (ofZone && zone !== field.value) form.setValue('country', ofZone);
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="country">
        {(field) => <Select {...field} label={t('country')} hint={t('countryHint')} options={countryOptions} />}
      </FormField>
      <FormField form={form} name="openWeekdays">
        {(field) => <WeekdayChoices {...field} label={t('openWeekdays')} hint={location && t('fromToday')} />}
      </FormField>
    </FormDialog>
  );
}
