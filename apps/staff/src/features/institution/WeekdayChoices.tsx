import { WEEK } from '@rollbook/core/institution/schema';
import { Choices } from '@/components/ui/Choices';
import type { FieldProps } from '@/components/ui/Field';
import { useFormats } from '@/src/locales/language';

interface Props extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChoices(field: Props) {
  const formats = useFormats();
  return <Choices snug {...field} options={WEEK.map((day) => ({ value: day, label: formats.weekday(day) }))} />;
}
