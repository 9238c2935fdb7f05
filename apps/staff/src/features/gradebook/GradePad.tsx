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
import { keyOf, nameOf, saveGrade, type Cell, type Drafts } from './drafts';

function CommentDialog({ cell, grade, onClose }: { cell: Cell; grade: Grade | undefined; onClose: () => void }) {
  const form = useForm({
    schema: gradeInputSchema.pick({ comment: true }),
    defaults: { comment: grade?.comment ?? '' },
    onSubmit: (body) => saveGrade(cell, body).then(onClose),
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

/** The chosen cell's scale as keys. One tap gives the grade and moves on to the next child. */
export function GradePad({ assessments, roster, drafts, cursor }: Props) {
  const t = useT('gradebook');
  const language = useLanguage();
  const wide = useWide();
  const [commenting, setCommenting] = useState(false);
  const chosen = useStore(cursor.store, (state) => state.key);
  const cell = assessments
    .flatMap((assessment) => roster.map((child) => ({ assessment, child })))
    .find((each) => keyOf(each) === chosen);
  if (!cell) return <Text center>{t('hint')}</Text>;

  const { assessment, child } = cell;
  const grade = assessment.grades.find(({ childId }) => childId === child.id);
  const give = (text: string) => {
    drafts.save(cell, text);
    cursor.move(cell, 0, text ? 1 : 0);
  };
  return (
    <Column gap="sm">
      <Row gap="xs">
        <View style={styles.about}>
          <Text variant="row" numberOfLines={1}>
            {fullName(child)}
          </Text>
          <Text variant="small" numberOfLines={1}>
            {[assessment.name, grade?.comment].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton icon={commentIcon} label={t('comment')} onPress={() => setCommenting(true)} />
        <IconButton icon={backspace} label={t('clear')} onPress={() => give('')} />
      </Row>
      <Row wrap gap="xs">
        {SCALE_VALUES[assessment.scale].map((value) => (
          <Chip
            key={value}
            label={gradeText(value, language)}
            selected={value === grade?.value}
            onPress={() => give(gradeText(value, language))}
            style={[styles.key, !wide && { flexBasis: KEY_WIDTHS[assessment.scale] }]}
          />
        ))}
      </Row>
      {commenting && <CommentDialog cell={cell} grade={grade} onClose={() => setCommenting(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ about: { flex: 1, minWidth: 0 }, key: { flexGrow: 1, paddingHorizontal: 6 } });
