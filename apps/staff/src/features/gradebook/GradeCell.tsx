import { gradeText } from '@rollbook/core/gradebook/scales';
import { MAX_TYPED_LENGTH, type Grade } from '@rollbook/core/gradebook/schema';
import { memo } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useLanguage, useT } from '@/src/locales/language';
import { font } from '@/src/theme/fonts';
import { colors, radii } from '@/src/theme/tokens';
import type { Cursor } from './cursor';
import { keyOf, nameOf, useShown, type Cell, type Drafts } from './drafts';

const STEPS: Record<string, [columns: number, rows: number] | undefined> = {
  ArrowUp: [0, -1],
  ArrowDown: [0, 1],
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
};

interface Props extends Cell {
  grade: Grade | undefined;
  height: number;
  drafts: Drafts;
  cursor: Cursor;
}

/** Takes a hardware keyboard's keys. On a touch screen the pad below the grid stands in for the system's keyboard. */
export const GradeCell = memo(function GradeCell({ assessment, child, grade, height, drafts, cursor }: Props) {
  const t = useT('gradebook');
  const language = useLanguage();
  const cell = { assessment, child };
  const key = keyOf(cell);
  const draft = useStore(drafts.store, (all) => all[key]);
  const chosen = useStore(cursor.store, (state) => state.key === key);
  const [value, comment] = [useShown(cell, grade, 'value'), useShown(cell, grade, 'comment')];
  const failed = draft ? Boolean(draft.fault) : value.failed;

  const choose = () => cursor.choose(key);
  const move = (columns: number, rows: number) =>
    drafts.commit(cell) ? cursor.move(cell, columns, rows, draft?.typing) : choose();

  return (
    <View style={[styles.cell, { height }]}>
      <TextInput
        ref={(input) => cursor.register(key, input)}
        aria-label={comment.text ? `${nameOf(cell)}, ${t('comment')}: ${comment.text}` : nameOf(cell)}
        aria-invalid={failed}
        value={draft?.text ?? gradeText(value.text ?? '', language)}
        inputMode="none"
        showSoftInputOnFocus={false}
        autoComplete="off"
        autoCorrect={false}
        {...(Platform.OS === 'web' ? { onClick: choose } : { selectTextOnFocus: true, onPress: choose })}
        blurOnSubmit={false}
        maxLength={MAX_TYPED_LENGTH}
        onChangeText={(text) => drafts.type(cell, text, value.seen)}
        onFocus={() => cursor.focused(key)}
        onBlur={() => drafts.commit(cell)}
        onSubmitEditing={() => move(0, 1)}
        onKeyPress={(event) => {
          const { key: pressed } = event.nativeEvent;
          if (pressed === 'Escape') drafts.discard(cell);
          const step = STEPS[pressed];
          if (!step) return;
          event.preventDefault();
          move(...step);
        }}
        style={[
          styles.input,
          assessment.scale === 'qualifier' && styles.word,
          (value.pending || comment.pending) && styles.pending,
          chosen && styles.chosen,
          failed && styles.failed,
        ]}
      />
      {Boolean(comment.text) && <View style={styles.commented} />}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { borderBottomWidth: 1, borderColor: colors.divider },
  input: {
    ...font(700),
    flex: 1,
    width: '100%',
    padding: 0,
    borderWidth: 2,
    borderColor: colors.clear,
    color: colors.navy,
    fontSize: 16,
    textAlign: 'center',
  },
  word: { fontSize: 13 },
  pending: { color: colors.waiting, backgroundColor: colors.waitingTint },
  chosen: { borderColor: colors.navy },
  failed: { color: colors.bad, backgroundColor: colors.badTint, textDecorationLine: 'line-through' },
  commented: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 8,
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.bronze,
    pointerEvents: 'none',
  },
});
