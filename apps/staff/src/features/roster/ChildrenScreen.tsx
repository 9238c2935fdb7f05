import plus from '@iconify-icons/mdi/plus';
import { router } from 'expo-router';
import { useCallback, useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Grid, Row } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/Loaded';
import { Text } from '@/components/ui/Text';
import { BookingDialog } from '@/src/features/children/BookedDays';
import { MoveDialog, type Moving } from '@/src/features/children/MoveDialog';
import { ImportButton } from '@/src/features/classes/ImportButton';
import { ClassScreen } from '@/src/features/frame/ClassScreen';
import { useFaultText, useT } from '@/src/locales/language';
import { isOffline } from '@/src/services/api-error';
import { useToday } from '@/src/state/clock';
import { useIsManager, type LocatedClass } from '@/src/state/workspace';
import { ChildRow } from './ChildRow';
import { useRoster, type RosterRow } from './useRoster';

interface Props {
  group: LocatedClass;
  /** What another module has to say about bringing a child back. */
  ComeBackNote?: ComponentType<{ childId: string }>;
}

export function ChildrenScreen({ group, ComeBackNote }: Props) {
  const t = useT('children');
  const tCommon = useT('common');
  const tClass = useT('classes');
  const faultText = useFaultText();
  const isManager = useIsManager();
  const today = useToday(group.location.timeZone);
  const { current, later, left, register, leavers } = useRoster(group.id, today);
  const [chosen, setChosen] = useState<string[]>();
  const [moving, setMoving] = useState<Moving>();
  const [booking, setBooking] = useState(false);
  const toggle = useCallback(
    (id: string) => setChosen((ids = []) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id])),
    [],
  );

  const everyone = [...current, ...later, ...left].map((row) => row.child);
  const who = everyone.filter((child) => chosen?.includes(child.id));
  const haveLeft = who.length > 0 && who.every((child) => left.some((row) => row.child === child));
  const mayAdd = isManager && !group.archived;
  const isEmpty = current.length + later.length === 0;
  const addButton = (
    <Button
      grow={!isEmpty}
      icon={plus}
      style={styles.add}
      label={t('add')}
      onPress={() => router.push(`/child/new?classId=${group.id}`)}
    />
  );

  function section(title: string, rows: RosterRow[]) {
    if (rows.length === 0) return null;
    const ids = rows.map((row) => row.child.id);
    const selectAll = () => setChosen((held = []) => [...held.filter((id) => !ids.includes(id)), ...ids]);
    return (
      <Column gap="sm" role="group" aria-label={title}>
        <Row spread>
          <Text variant="label" color="deepBronze" level={2}>
            {title}
          </Text>
          {chosen && <Button kind="plain" label={t('selectAll')} onPress={selectAll} />}
        </Row>
        <Grid>
          {rows.map((row) => (
            <ChildRow key={row.child.id} {...row} chosen={chosen?.includes(row.child.id)} onToggle={toggle} />
          ))}
        </Grid>
      </Column>
    );
  }

  const footer = chosen ? (
    <Column grow gap="xs">
      <Row spread>
        <Text variant="row" role="status">
          {t('selected', { count: who.length })}
        </Text>
        <Button kind="plain" label={tCommon('cancel')} onPress={() => setChosen(undefined)} />
      </Row>
      {haveLeft ? (
        <Button
          label={t('comeBack')}
          onPress={() => setMoving({ kind: 'comeBack', who, classId: mayAdd ? group.id : undefined })}
        />
      ) : (
        <Row wrap>
          <Button grow label={t('move')} disabled={who.length === 0} onPress={() => setMoving({ kind: 'move', who })} />
          <Button
            grow
            kind="secondary"
            label={t('leave')}
            disabled={who.length === 0}
            onPress={() => setMoving({ kind: 'leave', who })}
          />
          <Button
            grow
            kind="secondary"
            label={t('bookedDays')}
            disabled={who.length === 0}
            onPress={() => setBooking(true)}
          />
        </Row>
      )}
    </Column>
  ) : (
    <>
      {mayAdd && !isEmpty && addButton}
      <Button grow kind="secondary" label={t('select')} onPress={() => setChosen([])} />
    </>
  );

  function onChanged() {
    setChosen(undefined);
    register.refetch();
  }

  return (
    <ClassScreen group={group} tab="children" footer={isManager && everyone.length > 0 ? footer : undefined}>
      <LoadState query={register} />
      {register.data && (
        <>
          {isEmpty && (
            <EmptyState text={group.archived ? faultText('classArchived') : t(isManager ? 'empty' : 'emptyForTeacher')}>
              {mayAdd && (
                <Column gap="sm">
                  {addButton}
                  <ImportButton classId={group.id} />
                </Column>
              )}
            </EmptyState>
          )}
          {section(tClass('childCount', { count: current.length }), current)}
          {section(t('later'), later)}
          {section(t('leavers'), left)}
          {leavers.isError &&
            !leavers.data &&
            (isOffline(leavers.error) ? (
              <Callout tone="neutral" text={t('leaversOffline')} />
            ) : (
              <LoadState query={leavers} />
            ))}
        </>
      )}
      {moving && (
        <MoveDialog
          {...moving}
          comeBackNote={ComeBackNote && who.map(({ id }) => <ComeBackNote key={id} childId={id} />)}
          today={today}
          onMoved={onChanged}
          onClose={() => setMoving(undefined)}
        />
      )}
      {booking && <BookingDialog who={who} today={today} onBooked={onChanged} onClose={() => setBooking(false)} />}
    </ClassScreen>
  );
}

const styles = StyleSheet.create({ add: { flexShrink: 0 } });
