import { classesApi } from '@rollbook/core/classes/api';
import { classInputSchema, type Class, type ClassChange } from '@rollbook/core/classes/schema';
import { searchable } from '@rollbook/core/shared/text';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormField, FormText } from '@/components/forms/FormField';
import { NOT_SAVED, useForm, useNewId } from '@/components/forms/useForm';
import { Button } from '@/components/ui/Button';
import { Select } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { changeWorkspace } from '@/src/features/institution/change-workspace';
import { useT } from '@/src/locales/language';
import { chooseLocation, useLocation, useWorkspace } from '@/src/state/workspace';

const update = (id: string, body: ClassChange) => changeWorkspace(classesApi.update, { params: { id }, body });

function Archiving({ group, onDone }: { group: Class; onDone: () => void }) {
  const t = useT('classes');
  const { run, busy, failure } = useAction();
  const toggle = () => run(() => update(group.id, { archived: !group.archived }).then(onDone));
  return (
    <>
      <Button kind="secondary" label={t(group.archived ? 'restore' : 'archive')} busy={busy} onPress={toggle} />
      {failure ?? <Text variant="small">{t('archiveHint')}</Text>}
    </>
  );
}

/** Adds a class, or edits `group`. */
export function ClassDialog({ group, onClose }: { group?: Class; onClose: () => void }) {
  const t = useT('classes');
  const tc = useT('common');
  const { locations, classes } = useWorkspace();
  const newId = useNewId();
  const id = group?.id ?? newId;
  const [confirm, question] = useConfirm();
  const location = useLocation();
  const form = useForm({
    schema: classInputSchema,
    defaults: { name: group?.name ?? '', locationId: group?.locationId ?? location.id },
    async onSubmit(body, seen) {
      const isAlike = (other: Class) =>
        other.locationId === body.locationId && searchable(other.name) === searchable(body.name);
      const double = group && isAlike(group) ? undefined : classes.find((other) => other.id !== id && isAlike(other));
      const text = double?.archived ? t('sameNameArchived') : undefined;
      if (double && !(await confirm({ title: t('sameName', { name: double.name }), text, action: t('saveAnyway') })))
        return NOT_SAVED;
      const saved = await (group
        ? update(id, { ...body, seen })
        : changeWorkspace(classesApi.create, { body: { ...body, id } }));
      chooseLocation(saved.locationId);
      onClose();
    },
  });
  return (
    <FormDialog title={t(group ? 'edit' : 'add')} form={form} onClose={onClose}>
      <FormText form={form} name="name" label={t('name')} autoFocus={!group} />
      <FormField form={form} name="locationId">
        {(field) => (
          <Select
            {...field}
            label={tc('location')}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </FormField>
      {group && <Archiving group={group} onDone={onClose} />}
      {question}
    </FormDialog>
  );
}
