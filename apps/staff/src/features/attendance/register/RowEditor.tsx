import { MAX_NOTE_LENGTH, REASONS, type Reason } from '@rollbook/core/attendance/schema';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Column, Row as Line, useCramped } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Contacts } from '@/src/features/contacts/Contacts';
import { useFaultText, useT } from '@/src/locales/language';
import { space } from '@/src/theme/tokens';
import type { Draft } from './drafts';
import { focusRow } from './keyboard';
import { actOn, needsReason } from './marking';
import { RowLink } from './RowLink';
import type { Row } from './sheet';
import { useChoices, useIsFuture, useRegisterStore, useSheet } from './store';
import { VisitEditor } from './VisitEditor';

type Actions = NonNullable<ReturnType<typeof actOn>>;

/** The open part of a row: reasons, note and the rarer actions. */
export function RowEditor({ row, draft }: { row: Row; draft: Draft }) {
  const t = useT('register');
  const shared = useT('common');
  const word = useT('attendanceWords');
  const ofRequests = useT('requests');
  const faultText = useFaultText();
  const store = useRegisterStore();
  const cramped = useCramped();
  const future = useIsFuture();
  const isLive = useSheet((sheet) => sheet.isLive);
  const pickingUp = useChoices((state) => state.filter === 'hereNow');
  const { child, mark, request, standing, isGuest, awayWith } = row;
  const came = !draft.absent && mark?.status === 'present' && mark.slotId === null ? mark : undefined;
  const askFor = (reason?: Reason) => () => store.setState({ phoned: { childId: child.id, reason } });
  const unfinished = needsReason(row, draft);
  const away = unfinished || Boolean(draft.showsReasons) || standing?.status === 'absent';
  const act = () => actOn(store, child.id);

  /** For what closes the row, and so takes the focused control away. */
  const finish = (action: (actions: Actions) => void) => () => {
    const actions = act();
    if (actions) action(actions);
    focusRow(store, child.id);
  };
  const save = finish((actions) => actions.save());

  return (
    <Column gap="sm" style={styles.editor}>
      {child.careNote && <Callout tone="bad" text={child.careNote} />}
      {came && <VisitEditor child={child} mark={came} />}
      {isGuest && <Contacts contacts={child.contacts} />}
      {away && !future && (
        <Line wrap gap="xs" role="group" aria-label={t('reason')}>
          {REASONS.map((reason) => (
            <Chip
              key={reason}
              label={word(reason)}
              selected={standing?.reason === reason}
              onPress={() => act()?.choose(reason)}
              style={[styles.reason, cramped && styles.half]}
            />
          ))}
        </Line>
      )}
      {unfinished && draft.refused && (
        <Text role="alert" color="error">
          {faultText('chooseReason')}
        </Text>
      )}
      {request?.note && <Text variant="long">{t('parentWrote', { note: request.note })}</Text>}
      {(away || standing) && !future && !isGuest && !pickingUp && (
        <TextField
          hideLabel
          label={t('note')}
          placeholder={t('note')}
          value={draft.note ?? (mark?.status === 'absent' || !away ? mark?.note : null) ?? ''}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          onChangeText={(note) => act()?.type(note)}
          onFocus={() => store.reveal(child.id)}
          onBlur={() => act()?.leaveNote()}
          onSubmitEditing={save}
          aside={<Button label={shared('save')} onPress={save} />}
        />
      )}
      {standing?.reason === 'holiday' && !request && (
        <Callout text={t('holidayCounts')}>
          <Button kind="secondary" label={ofRequests('approveNow')} onPress={askFor('holiday')} />
        </Callout>
      )}
      <Line wrap style={styles.links}>
        {unfinished && <RowLink label={shared('cancel')} onPress={finish((actions) => actions.cancel())} />}
        {came && isLive && !came.wentHome && !pickingUp && !isGuest && (
          <RowLink
            label={word('wentHome')}
            onPress={finish((actions) => {
              actions.close();
              actions.setWentHome(true);
            })}
          />
        )}
        {(isGuest || awayWith) && (
          <RowLink
            label={t(isGuest ? 'handBack' : 'takeBack')}
            onPress={finish((actions) => {
              actions.close();
              actions.endHandOver();
            })}
          />
        )}
        {came?.wentHome && !isGuest && <RowLink label={word('absent')} onPress={() => act()?.absent()} />}
        {!unfinished && mark?.status && !isGuest && (
          <RowLink label={t('clear')} onPress={finish((actions) => actions.clear())} />
        )}
        {!request && !came && (!standing || standing.reason === 'sick') && (
          <RowLink label={t('sickUntil')} onPress={askFor('sick')} />
        )}
        {!request && standing?.reason && standing.reason !== 'holiday' && (
          <RowLink label={ofRequests('approveNow')} onPress={askFor(standing.reason)} />
        )}
        {!request && !standing && !unfinished && <RowLink label={ofRequests('phoned')} onPress={askFor()} />}
        {!isGuest && <RowLink label={t('childPage')} onPress={() => router.push(`/child/${child.id}`)} />}
      </Line>
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: 6, paddingTop: space.sm, paddingBottom: space.xs },
  reason: { flexGrow: 1, paddingHorizontal: 6 },
  half: { flexBasis: '40%' },
  links: { marginVertical: -6, rowGap: 0, columnGap: space.md },
});
