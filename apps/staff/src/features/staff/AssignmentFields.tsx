import type { Assignment } from '@rollbook/core/staff/schema';
import { useWatch } from 'react-hook-form';
import { FormField } from '@/components/forms/FormField';
import type { Form } from '@/components/forms/useForm';
import { Choice, Choices } from '@/components/ui/Choices';
import { useFormats, useT } from '@/src/locales/language';
import { useWorkspace } from '@/src/state/workspace';

const ROLES = ['teacher', 'manager'] as const;

/** The role, locations and classes of a form that may hold more. */
export function AssignmentFields<Values extends Partial<Assignment>>(props: { form: Form<Values> }) {
  const form = props.form as unknown as Form<Assignment>;
  const t = useT('staff');
  const classesLabel = useT('menu')('classes');
  const { compare } = useFormats();
  const { locations, classes } = useWorkspace();
  const [role, locationIds, classIds] = useWatch({ control: form.control, name: ['role', 'locationIds', 'classIds'] });

  const isChosen = (locationId: string) => locationIds.length === 0 || locationIds.includes(locationId);
  const offered = classes.filter(
    ({ id, archived, locationId }) => classIds.includes(id) || (!archived && isChosen(locationId)),
  );
  const spansLocations = new Set(offered.map((each) => each.locationId)).size > 1;
  const classOptions = locations.flatMap((location) =>
    offered
      .filter((each) => each.locationId === location.id)
      .sort((a, b) => compare(a.name, b.name))
      .map(({ id, name }) => ({ value: id, label: spansLocations ? `${name} · ${location.name}` : name })),
  );

  return (
    <>
      <FormField form={form} name="role">
        {(field) => (
          <Choice
            {...field}
            label={t('role')}
            hint={t(`${role}About`)}
            options={ROLES.map((value) => ({ value, label: t(value) }))}
          />
        )}
      </FormField>
      <FormField form={form} name="locationIds">
        {(field) => (
          <Choices
            {...field}
            label={t('locations')}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </FormField>
      <FormField form={form} name="classIds">
        {(field) => (
          <Choices
            {...field}
            label={classesLabel}
            options={classOptions}
            hint={offered.length === 0 ? t('noClassesHere') : undefined}
          />
        )}
      </FormField>
    </>
  );
}
