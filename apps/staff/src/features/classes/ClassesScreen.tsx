import accountGroup from '@iconify-icons/mdi/account-group-outline';
import archive from '@iconify-icons/mdi/archive-outline';
import magnify from '@iconify-icons/mdi/magnify';
import plus from '@iconify-icons/mdi/plus';
import type { Class } from '@rollbook/core/classes/schema';
import { router } from 'expo-router';
import { useState } from 'react';
import { Column, Grid, Row, useWide } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { EditableRow } from '@/components/ui/EditableRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { StaffScreen } from '@/src/features/frame/StaffScreen';
import { useT } from '@/src/locales/language';
import { useClasses, useIsManager, useLocation, useWorkspace } from '@/src/state/workspace';
import { ClassDialog } from './ClassDialog';
import { ImportButton } from './ImportButton';

function ClassList({ classes, onEdit }: { classes: Class[]; onEdit?: (group: Class) => void }) {
  const t = useT('classes');
  return (
    <Grid>
      {classes.map((group) => (
        <EditableRow
          key={group.id}
          icon={group.archived ? archive : accountGroup}
          title={group.name}
          detail={group.archived ? undefined : t('childCount', { count: group.childCount })}
          onPress={() => router.push(`/class/${group.id}/children`)}
          onEdit={onEdit && (() => onEdit(group))}
        />
      ))}
    </Grid>
  );
}

export function ClassesScreen() {
  const t = useT('classes');
  const title = useT('menu')('classes');
  const tFind = useT('findChild');
  const isManager = useIsManager();
  const location = useLocation();
  const classes = useClasses();
  const archived = useWorkspace().classes.filter((each) => each.archived && each.locationId === location.id);
  const [editing, setEditing] = useState<{ group?: Class }>();
  const onEdit = isManager ? (group: Class) => setEditing({ group }) : undefined;
  const Actions = useWide() ? Row : Column;
  const actions = isManager && (
    <Actions gap="sm">
      <Button icon={plus} label={t('add')} onPress={() => setEditing({})} />
      <ImportButton />
    </Actions>
  );
  const find = classes.length > 0 && (
    <IconButton on="gold" icon={magnify} label={tFind('title')} onPress={() => router.push('/child/find')} />
  );
  return (
    <StaffScreen title={title} action={find}>
      {classes.length === 0 ? (
        <EmptyState icon={accountGroup} text={t(isManager ? 'empty' : 'noneOfYours')}>
          {actions}
        </EmptyState>
      ) : (
        <>
          <ClassList classes={classes} onEdit={onEdit} />
          {actions}
        </>
      )}
      {archived.length > 0 && (
        <>
          <Text variant="label" color="deepBronze" level={2}>
            {t('archived')}
          </Text>
          <ClassList classes={archived} onEdit={onEdit} />
        </>
      )}
      {editing && <ClassDialog group={editing.group} onClose={() => setEditing(undefined)} />}
    </StaffScreen>
  );
}
