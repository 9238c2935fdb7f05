import { MAX_NOTE_LENGTH, REASONS } from '@rollbook/core/attendance/schema';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Column, Row as Line } from '@/components/layout/Flex';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFaultText, useT } from '@/src/locales/language';
import { sizes, space } from '@/src/theme/tokens';
import type { Draft } from './drafts';
import { focusRow } from './keyboard';
import { actOn, needsReason } from './marking';
import type { Row } from './sheet';
import { useIsFuture, useRegisterStore } from './store';

type Actions = NonNullable<ReturnType<typeof actOn>>;

function Link({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touch onPress={onPress} style={styles.link}>
      <Text color="navy" style={styles.underlined}>
        {label}
      </Text>
    </Touch>
  );
}

/** The open part of a row: reasons, note and the rarer actions. */
export function RowEditor({ row, draft }: { row: Row; draft: Draft }) {
  const t = useT('register');
  const shared = useT('common');
  const word = useT('attendanceWords');
  const ofRequests = useT('requests');
  const faultText = useFaultText();
  const store = useRegisterStore();
  const future = useIsFuture();
  const { child, mark, request, standing } = row;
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
      {away && !future && (
        <Line wrap gap="xs" role="group" aria-label={t('reason')}>
          {REASONS.map((reason) => (
            <Chip
              key={reason}
              label={word(reason)}
              selected={standing?.reason === reason}
              onPress={() => act()?.choose(reason)}
              style={styles.reason}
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
      {(away || standing) && !future && (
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
          <Button
            kind="secondary"
            label={ofRequests('approveNow')}
            onPress={() => store.setState({ phoned: { childId: child.id, reason: 'holiday' } })}
          />
        </Callout>
      )}
      <Line wrap style={styles.links}>
        {unfinished && <Link label={shared('cancel')} onPress={finish((actions) => actions.cancel())} />}
        {!unfinished && mark?.status && <Link label={t('clear')} onPress={finish((actions) => actions.clear())} />}
        {!unfinished && mark?.status === 'present' && mark.slotId === null && (
          <Link
            label={mark.wentHome ? t('cameBack') : word('wentHome')}
            onPress={finish((actions) => actions.setWentHome(!mark.wentHome))}
          />
        )}
        <Link label={t('childPage')} onPress={() => router.push(`/child/${child.id}`)} />
        {!request && !standing && !unfinished && (
          <Link label={ofRequests('phoned')} onPress={() => store.setState({ phoned: { childId: child.id } })} />
        )}
      </Line>
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: 6, paddingTop: space.sm, paddingBottom: space.xs },
  reason: { flexGrow: 1, paddingHorizontal: 6 },
  links: { marginVertical: -6, rowGap: 0, columnGap: space.md },
  link: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center', paddingHorizontal: space.xs },
  underlined: { textDecorationLine: 'underline' },
});
