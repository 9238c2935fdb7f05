import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { monthOf, type LocalDate } from '@rollbook/core/shared/dates';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { useFormats, useT } from '@/src/locales/language';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  children: ReactNode;
}

/** Something between a previous and a next button. */
export function Stepper({ previousLabel, nextLabel, onStep, children }: Props) {
  return (
    <Row spread gap="xs">
      <IconButton icon={chevronLeft} label={previousLabel} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon={chevronRight} label={nextLabel} onPress={() => onStep(1)} />
    </Row>
  );
}

/** `month` is any day of the month; `onChange` gets the first day of the new one. */
export function MonthStepper({ month, onChange }: { month: LocalDate; onChange: (month: LocalDate) => void }) {
  const t = useT('common');
  const formats = useFormats();
  return (
    <Stepper
      previousLabel={t('previousMonth')}
      nextLabel={t('nextMonth')}
      onStep={(step) => onChange(monthOf(month, step).from)}
    >
      <Text variant="heading" center aria-live="polite" style={styles.month}>
        {formats.date(month, 'month')}
      </Text>
    </Stepper>
  );
}

const styles = StyleSheet.create({ month: { flexShrink: 1 } });
