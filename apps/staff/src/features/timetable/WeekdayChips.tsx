import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Chip } from '@/components/ui/Chip';
import { useFormats, useT } from '@/src/locales/language';

export function WeekdayChips({ value, onChange }: { value: number; onChange: (weekday: number) => void }) {
  const t = useT('timetable');
  const formats = useFormats();
  return (
    <Row wrap spread style={styles.week} role="group" aria-label={t('weekday')}>
      {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
        <Chip
          key={weekday}
          label={formats.weekday(weekday)}
          selected={weekday === value}
          onPress={() => onChange(weekday)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

/** Narrow enough for a week to fit across a phone. */
const styles = StyleSheet.create({ week: { gap: 2 }, chip: { minWidth: '13.5%', paddingHorizontal: 2 } });
