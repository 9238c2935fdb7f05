import calendar from '@iconify-icons/mdi/calendar-month-outline';
import type { LocalDate } from '@rollbook/core/shared/dates';
import { readTypedDate } from '@rollbook/core/shared/typed-date';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFormats, useT } from '@/src/locales/language';
import { colors, radii, sizes } from '@/src/theme/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { TextField, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { MonthGrid } from './MonthGrid';
import { MonthStepper } from './Stepper';
import { Text } from './Text';
import { Touch } from './Touch';

interface DialogProps {
  title: string;
  value: LocalDate | null;
  /** The location's today, from `useToday`. */
  today: LocalDate;
  onChange: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateDialog({ title, value, today, onChange, onClose }: DialogProps) {
  const t = useT('common');
  const formats = useFormats();
  const [month, setMonth] = useState(value ?? today);
  const choose = (date: LocalDate) => {
    onClose();
    onChange(date);
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button grow kind="secondary" label={t('today')} onPress={() => choose(today)} />}
    >
      <MonthStepper month={month} onChange={setMonth} />
      <MonthGrid
        month={month}
        renderDay={(date) => (
          <Touch
            aria-label={formats.date(date, 'full')}
            selected={date === value}
            onPress={() => choose(date)}
            style={[styles.day, date === today && styles.today, date === value && styles.chosen]}
          >
            <Text variant="row" color={date === value ? 'brightGold' : 'navy'}>
              {Number(date.slice(8))}
            </Text>
          </Touch>
        )}
      />
    </Dialog>
  );
}

interface Props extends FieldProps {
  /** `YYYY-MM-DD` once the text is a real date. Until then it is the text itself, which the form's schema refuses. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  today: LocalDate;
}

/** A date to type, day first or year first, or to pick from a calendar. */
export function DateField({ value, onChange, today, hint, ...field }: Props) {
  const t = useT('common');
  const formats = useFormats();
  const [typed, setTyped] = useState<string>();
  const [open, setOpen] = useState(false);
  const date = readTypedDate(value ?? '', 'dmy');

  function type(text: string) {
    setTyped(text);
    onChange(readTypedDate(text, 'dmy') ?? text);
  }

  return (
    <>
      <TextField
        {...field}
        hint={date ? formats.date(date, 'full') : hint}
        placeholder={t('datePattern')}
        keyboardType="numbers-and-punctuation"
        value={typed ?? (date ? formats.date(date, 'numeric') : (value ?? ''))}
        onChangeText={type}
        onBlur={() => setTyped(undefined)}
        aside={<IconButton icon={calendar} label={t('openCalendar')} onPress={() => setOpen(true)} />}
      />
      {open && (
        <DateDialog
          title={field.label}
          value={date}
          today={today}
          onChange={(picked) => {
            setTyped(undefined);
            onChange(picked);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { minHeight: sizes.touch, alignItems: 'center', justifyContent: 'center', borderRadius: radii.segment },
  today: { backgroundColor: colors.inset, borderWidth: sizes.rim, borderColor: colors.bronze },
  chosen: { backgroundColor: colors.navy },
});
