import { fullName, namesakesIn } from '@rollbook/core/children/names';
import { averageText } from '@rollbook/core/gradebook/scales';
import type { Assessment, GradedAssessment, GradedChild } from '@rollbook/core/gradebook/schema';
import { useMemo, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { useContentStyle } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/text-scale';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import type { Cursor } from './cursor';
import type { Drafts } from './drafts';
import { GradeCell } from './GradeCell';
import { useLinkedScroll } from './useLinkedScroll';

function useMeasures() {
  const { width } = useWindowDimensions();
  const fontScale = useTextScale();
  const wide = useWide();
  return {
    names: wide ? 280 : Math.min(160, width * 0.44),
    head: 76 * fontScale,
    row: (sizes.touch + 8) * fontScale,
    columnOf: ({ scale }: Assessment) => ({ width: (scale === 'qualifier' ? 136 : wide ? 112 : 84) * fontScale }),
  };
}

interface Props {
  assessments: GradedAssessment[];
  roster: GradedChild[];
  drafts: Drafts;
  cursor: Cursor;
  /** Scrolls away above the grid. */
  above: ReactNode;
  onEdit: (assessment: Assessment) => void;
}

function Heading({ assessment, onEdit }: Pick<Props, 'onEdit'> & { assessment: Assessment }) {
  const t = useT('gradebook');
  const formats = useFormats();
  const { columnOf } = useMeasures();
  return (
    <Touch onPress={() => onEdit(assessment)} style={[styles.column, styles.head, columnOf(assessment)]}>
      <Text variant="tag" color="brightGold" center numberOfLines={2} style={styles.heading}>
        {assessment.name}
      </Text>
      <Text variant="small" color="mist" center>
        {formats.date(assessment.date, 'numeric')}
      </Text>
      <Text variant="small" color="mist" center numberOfLines={1}>
        {t(assessment.scale)}
      </Text>
    </Touch>
  );
}

function AssessmentColumn({
  graded,
  roster,
  ...editing
}: Pick<Props, 'roster' | 'drafts' | 'cursor'> & { graded: GradedAssessment }) {
  const formats = useFormats();
  const { row, columnOf } = useMeasures();
  const { id, classId, name, date, scale, grades, average } = graded;
  // Without its grades, so that saving one cell redraws no other.
  const assessment = useMemo(() => ({ id, classId, name, date, scale }), [id, classId, name, date, scale]);
  const byChild = new Map(grades.map((grade) => [grade.childId, grade]));
  return (
    <View role="group" aria-label={name} style={[styles.column, columnOf(assessment)]}>
      {roster.map((child) => (
        <GradeCell
          key={child.id}
          assessment={assessment}
          child={child}
          grade={byChild.get(child.id)}
          height={row}
          {...editing}
        />
      ))}
      <View style={[styles.total, { height: row }]}>
        <Text variant="row" center>
          {scale === 'num10' && averageText(average, formats.language)}
        </Text>
      </View>
    </View>
  );
}

function Names({ roster }: Pick<Props, 'roster'>) {
  const t = useT('gradebook');
  const formats = useFormats();
  const { names, row } = useMeasures();
  const namesakes = namesakesIn(roster);
  return (
    <View style={[styles.names, { width: names }]}>
      {roster.map((child) => {
        const born = namesakes.has(child.id) && formats.date(child.birthDate, 'numeric');
        const detail = [born, child.left && t('left')].filter(Boolean).join(' · ');
        const average = averageText(child.average, formats.language);
        const label = [fullName(child), detail, `${t('average')} ${average}`].filter(Boolean).join(', ');
        return (
          <View key={child.id} accessible role="group" aria-label={label} style={[styles.line, { height: row }]}>
            <View style={styles.grow}>
              <Text variant="strong" numberOfLines={detail ? 1 : 2}>
                {fullName(child)}
              </Text>
              {Boolean(detail) && (
                <Text variant="small" color="hint" numberOfLines={1}>
                  {detail}
                </Text>
              )}
            </View>
            <Text variant="small" color="bronze">
              {average}
            </Text>
          </View>
        );
      })}
      <View style={[styles.line, styles.total, { height: row }]}>
        <Text variant="strong" style={styles.grow}>
          {t('average')}
        </Text>
      </View>
    </View>
  );
}

/** The headings stay put while the children scroll, and the names and averages while the assessments do. */
export function GradeGrid({ assessments, above, onEdit, ...column }: Props) {
  const t = useT('gradebook');
  const { names, head } = useMeasures();
  const [headings, cells] = useLinkedScroll();
  const sideways = {
    horizontal: true,
    keyboardShouldPersistTaps: 'handled',
    style: styles.grow,
    contentContainerStyle: styles.stretch,
  } as const;
  // A browser then keeps a focused cell clear of the headings.
  const clearOfHeadings = Platform.OS === 'web' && ({ scrollPaddingTop: head } as object);
  const hasColumns = assessments.length > 0;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={hasColumns ? [1] : undefined}
      style={clearOfHeadings}
      contentContainerStyle={[useContentStyle(), styles.page]}
    >
      <View style={styles.above}>{above}</View>
      {hasColumns && (
        <View>
          <View style={[styles.headings, { minHeight: head }]}>
            <View style={[styles.line, styles.corner, { width: names }]}>
              <Text variant="tag" color="brightGold" numberOfLines={1} style={styles.child}>
                {t('child')}
              </Text>
              <Text variant="tag" color="brightGold" style={styles.average}>
                {t('average')}
              </Text>
            </View>
            <ScrollView {...sideways} {...headings} showsHorizontalScrollIndicator={false}>
              {assessments.map((assessment) => (
                <Heading key={assessment.id} assessment={assessment} onEdit={onEdit} />
              ))}
            </ScrollView>
          </View>
        </View>
      )}
      {hasColumns && (
        <View style={styles.cells}>
          <Names roster={column.roster} />
          <ScrollView {...sideways} {...cells}>
            {assessments.map((graded) => (
              <AssessmentColumn key={graded.id} graded={graded} {...column} />
            ))}
          </ScrollView>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: 0, paddingTop: 0, paddingBottom: space.lg },
  above: { paddingTop: space.xs, paddingBottom: space.md },
  headings: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderTopLeftRadius: radii.segment,
    borderTopRightRadius: radii.segment,
    backgroundColor: colors.navy,
  },
  cells: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderBottomLeftRadius: radii.segment,
    borderBottomRightRadius: radii.segment,
    backgroundColor: colors.card,
  },
  names: { borderRightWidth: 1, borderColor: colors.gold },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  corner: { borderBottomWidth: 0, borderRightWidth: 1, borderColor: colors.gold },
  child: { flexShrink: 0 },
  average: { flex: 1, textAlign: 'right' },
  head: { justifyContent: 'flex-end', padding: space.xs },
  heading: { marginVertical: 'auto' },
  column: { flexGrow: 1, borderRightWidth: 1, borderColor: colors.divider },
  total: { justifyContent: 'center', borderBottomWidth: 0, backgroundColor: colors.inset },
  grow: { flex: 1, minWidth: 0 },
  stretch: { flexGrow: 1 },
});
