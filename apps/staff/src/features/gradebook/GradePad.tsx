import backspace from '@iconify-icons/mdi/backspace-outline';
import commentIcon from '@iconify-icons/mdi/comment-text-outline';
import { fullName } from '@rollbook/core/children/names';
import { gradeText, SCALE_VALUES } from '@rollbook/core/gradebook/scales';
import { gradeInputSchema, type Grade, type GradedAssessment, type GradedChild } from '@rollbook/core/gradebook/schema';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { FormDialog } from '@/components/forms/FormDialog';
import { FormText } from '@/components/forms/FormField';
import { useForm } from '@/components/forms/useForm';
import { Column, Row, useWide } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLanguage, useT } from '@/src/locales/language';
import type { Cursor } from './cursor';
import { keyOf, nameOf, queueChange, useShown, type Cell, type Drafts } from './drafts';

interface GradedCell extends Cell {
  grade: Grade | undefined;
}

function CommentDialog({ cell, onClose }: { cell: GradedCell; onClose: () => void }) {
  const [shown] = useState(useShown(cell, cell.grade, 'comment'));
  const form = useForm({
    schema: gradeInputSchema.pick({ comment: true }),
    defaults: { comment: shown.text ?? '' },
    onSubmit: ({ comment = null }) => queueChange(cell, 'comment', comment, shown.seen).then(onClose),
  });
  return (
    <FormDialog title={nameOf(cell)} form={form} onClose={onClose}>
      <FormText form={form} name="comment" label={useT('gradebook')('comment')} multiline autoFocus />
    </FormDialog>
  );
}

/** The share of a phone's line that fills two even rows. */
const KEY_WIDTHS = { num10: '17%', letter: '30%', qualifier: '40%' } as const;

interface Props {
  assessments: GradedAssessment[];
  roster: GradedChild[];
  drafts: Drafts;
  cursor: Cursor;
}

interface KeysProps extends Pick<Props, 'drafts' | 'cursor'> {
  cell: GradedCell;
  /** The cell that Comment opens. */
  commented: GradedCell;
  onComment: () => void;
}

function Keys({ cell, commented, drafts, cursor, onComment }: KeysProps) {
  const t = useT('gradebook');
  const language = useLanguage();
  const wide = useWide();
  const { assessment, child, grade } = cell;
  const [shown, comment] = [useShown(cell, grade, 'value'), useShown(cell, grade, 'comment')];
  const give = (text: string) => {
    drafts.save(cell, text, shown.seen);
    cursor.move(cell, 0, text ? 1 : 0, true);
  };
  return (
    <Column gap="sm">
      <Row gap="xs">
        <View style={styles.about}>
          <Text variant="row" numberOfLines={1}>
            {fullName(child)}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {[assessment.name, comment.text].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <Chip
          icon={commentIcon}
          label={commented.child.firstName}
          aria-label={`${t('comment')}: ${fullName(commented.child)}`}
          onPress={onComment}
          style={styles.comment}
        />
        <IconButton icon={backspace} label={t('clear')} onPress={() => give('')} />
      </Row>
      {/* New keys for each cell, so that a double tap does not grade the next child too. */}
      <Row key={keyOf(cell)} wrap gap="xs">
        {SCALE_VALUES[assessment.scale].map((value) => (
          <Chip
            key={value}
            label={gradeText(value, language)}
            selected={value === shown.text}
            onPress={() => give(gradeText(value, language))}
            style={[styles.key, !wide && { flexBasis: KEY_WIDTHS[assessment.scale] }]}
          />
        ))}
      </Row>
    </Column>
  );
}

/** The chosen cell's scale as keys. One tap gives the grade and moves on, while Comment stays with the child just graded. */
export function GradePad({ assessments, roster, ...editing }: Props) {
  const t = useT('gradebook');
  const [commenting, setCommenting] = useState<GradedCell>();
  const { key, graded } = useStore(editing.cursor.store);
  const cells = assessments.flatMap((assessment) => roster.map((child) => ({ assessment, child })));
  function cellAt(wanted: string | undefined): GradedCell | undefined {
    const found = cells.find((each) => keyOf(each) === wanted);
    return found && { ...found, grade: found.assessment.grades.find(({ childId }) => childId === found.child.id) };
  }
  const cell = cellAt(key);
  const commented = cellAt(graded) ?? cell;
  return (
    <>
      {cell && commented ? (
        <Keys {...editing} cell={cell} commented={commented} onComment={() => setCommenting(commented)} />
      ) : (
        <Text center>{t('hint')}</Text>
      )}
      {commenting && <CommentDialog cell={commenting} onClose={() => setCommenting(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  about: { flex: 1, minWidth: 0 },
  comment: { maxWidth: '38%' },
  key: { flexGrow: 1, paddingHorizontal: 6 },
});
