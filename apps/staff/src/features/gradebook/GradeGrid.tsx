import { fullName, namesakesIn } from '@rollbook/core/children/names';
import { averageText } from '@rollbook/core/gradebook/scales';
import type { Assessment, GradedAssessment, GradedChild } from '@rollbook/core/gradebook/schema';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWide } from '@/components/layout/Flex';
import { cardStyle } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import type { Cursor } from './cursor';
import type { Drafts } from './drafts';
import { GradeCell } from './GradeCell';

function useMeasures() {
  const { fontScale } = useWindowDimensions();
  const wide = useWide();
  return {
    names: wide ? 280 : 160,
    head: 76 * fontScale,
    row: (sizes.touch + 4) * fontScale,
    narrow: (wide ? 112 : 84) * fontScale,
    broad: 136 * fontScale,
  };
}

interface Props {
  assessments: GradedAssessment[];
  roster: GradedChild[];
  drafts: Drafts;
  cursor: Cursor;
  onEdit: (assessment: Assessment) => void;
}

function AssessmentColumn({
  graded,
  roster,
  onEdit,
  ...editing
}: Omit<Props, 'assessments'> & { graded: GradedAssessment }) {
  const t = useT('gradebook');
  const formats = useFormats();
  const { head, row, narrow, broad } = useMeasures();
  const { id, classId, name, date, scale, grades, average } = graded;
  // Without its grades, so that saving one cell redraws no other.
  const assessment = useMemo(() => ({ id, classId, name, date, scale }), [id, classId, name, date, scale]);
  const byChild = new Map(grades.map((grade) => [grade.childId, grade]));
  return (
    <View role="group" aria-label={name} style={[styles.column, { width: scale === 'qualifier' ? broad : narrow }]}>
      <Touch onPress={() => onEdit(assessment)} style={[styles.head, { height: head }]}>
        <Text variant="small" color="brightGold" center numberOfLines={2} style={styles.heading}>
          {name}
        </Text>
        <Text variant="small" color="mist" center numberOfLines={1}>
          {formats.date(date, 'numeric')}
        </Text>
        <Text variant="small" color="mist" center numberOfLines={1}>
          {t(scale)}
        </Text>
      </Touch>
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

/** Names and averages stay put while the assessments scroll. */
export function GradeGrid({ assessments, ...column }: Props) {
  const t = useT('gradebook');
  const formats = useFormats();
  const { names, head, row } = useMeasures();
  const namesakes = namesakesIn(column.roster);
  return (
    <View style={[cardStyle, styles.grid]}>
      <View style={[styles.names, { width: names }]}>
        <View style={[styles.line, styles.navy, { height: head }]}>
          <Text variant="small" color="brightGold" style={styles.grow}>
            {t('child')}
          </Text>
          <Text variant="small" color="brightGold">
            {t('average')}
          </Text>
        </View>
        {column.roster.map((child) => {
          const born = namesakes.has(child.id) && formats.date(child.birthDate, 'numeric');
          const detail = [born, child.left && t('left')].filter(Boolean).join(' · ');
          const average = averageText(child.average, formats.language);
          const label = [fullName(child), detail, `${t('average')} ${average}`].filter(Boolean).join(', ');
          return (
            <View key={child.id} accessible role="group" aria-label={label} style={[styles.line, { height: row }]}>
              <View style={styles.grow}>
                <Text color="navy" numberOfLines={detail ? 1 : 2}>
                  {fullName(child)}
                </Text>
                {Boolean(detail) && (
                  <Text variant="small" color="hint" numberOfLines={1}>
                    {detail}
                  </Text>
                )}
              </View>
              <Text color="bronze">{average}</Text>
            </View>
          );
        })}
        <View style={[styles.line, styles.total, { height: row }]}>
          <Text color="navy" style={styles.grow}>
            {t('average')}
          </Text>
        </View>
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        style={styles.grow}
        contentContainerStyle={styles.stretch}
      >
        {assessments.map((graded) => (
          <AssessmentColumn key={graded.id} graded={graded} {...column} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', overflow: 'hidden', borderRadius: radii.row },
  names: { borderRightWidth: 1, borderColor: colors.gold },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  navy: { backgroundColor: colors.navy, borderColor: colors.navy },
  head: { justifyContent: 'flex-end', padding: space.xs, backgroundColor: colors.navy },
  heading: { marginVertical: 'auto' },
  column: { flexGrow: 1, borderRightWidth: 1, borderColor: colors.divider },
  total: { justifyContent: 'center', borderBottomWidth: 0, backgroundColor: colors.inset },
  grow: { flex: 1, minWidth: 0 },
  stretch: { flexGrow: 1 },
});
