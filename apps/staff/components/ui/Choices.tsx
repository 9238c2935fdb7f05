import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  /** Narrow chips, so that a week fits across a phone. */
  snug?: boolean;
}

function Chips<Value>({
  options,
  chosen,
  onPress,
  snug,
  ...field
}: Props<Value> & { chosen: readonly unknown[]; onPress: (value: Value) => void }) {
  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label} style={snug && styles.snugLine}>
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            label={label}
            selected={chosen.includes(value)}
            onPress={() => onPress(value)}
            style={snug && styles.snugChip}
          />
        ))}
      </Row>
    </Field>
  );
}

/** One of a few options, as chips. For many, use `Select`. */
export function Choice<Value>({
  value,
  onChange,
  ...rest
}: Props<Value> & { value: Value | null | undefined; onChange: (value: Value) => void }) {
  return <Chips {...rest} chosen={[value]} onPress={onChange} />;
}

/** Any number of options, as chips. */
export function Choices<Value>({
  value,
  onChange,
  ...rest
}: Props<Value> & { value: readonly Value[]; onChange: (values: Value[]) => void }) {
  const toggle = (one: Value) => onChange(value.includes(one) ? value.filter((each) => each !== one) : [...value, one]);
  return <Chips {...rest} chosen={value} onPress={toggle} />;
}

const styles = StyleSheet.create({ snugLine: { gap: 3 }, snugChip: { paddingHorizontal: 2 } });
