import { readTypedTime } from '@rollbook/core/shared/typed-time';
import { useState } from 'react';
import { TextField, type FieldProps } from './Field';

interface Props extends FieldProps {
  /** `HH:mm` once the text is a real time. Until then it is the text itself, which the form's schema refuses. */
  value: string | null | undefined;
  onChange: (value: string) => void;
}

/** A time to type in any usual spelling. Leaving the field shows how it was read. */
export function TimeField({ value, onChange, ...field }: Props) {
  const [typed, setTyped] = useState<string>();

  function type(text: string) {
    setTyped(text);
    onChange(readTypedTime(text) ?? text);
  }

  return (
    <TextField
      {...field}
      placeholder="--:--"
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      selectTextOnFocus
      value={typed ?? value ?? ''}
      onChangeText={type}
      onBlur={() => setTyped(undefined)}
    />
  );
}
