import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { font } from '@/src/theme/fonts';
import { colors, radii, sizes, space } from '@/src/theme/tokens';
import { Text } from './Text';
import { MOST_GROWTH } from './text-scale';

export interface FieldProps {
  label: string;
  /** For a field whose purpose is plain, such as a search box. Screen readers still hear the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label, a control, and the error beside it. */
export function Field({ label, hideLabel, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" color="error">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small" color="hint">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** A button to the right of the box. */
  aside?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, aside, style, ...input }: TextFieldProps) {
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.hint}
          maxFontSizeMultiplier={MOST_GROWTH.content}
          {...input}
          style={[fieldBox, styles.input, input.multiline && styles.multiline, Boolean(error) && styles.invalid, style]}
        />
        {aside}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  box: {
    minHeight: sizes.field,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
    borderWidth: sizes.rim,
    borderColor: colors.bronze,
    backgroundColor: colors.white,
  },
  input: { ...font(400), flex: 1, minWidth: 0, fontSize: 16, color: colors.typed },
  multiline: { minHeight: 104, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
});

export const fieldBox = styles.box;
