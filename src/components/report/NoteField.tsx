import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';
import { countCharacters, MAX_NOTE_LENGTH } from '@/lib/validation';

interface NoteFieldProps {
  value: string;
  error: string | undefined;
  onChange: (note: string) => void;
}

export function NoteField({ value, error, onChange }: NoteFieldProps): ReactElement {
  return (
    <TextField
      multiline
      label="Note (optional)"
      placeholder="Which lane? Which direction?"
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      value={value}
      error={error}
      counter={`${countCharacters(value)} / ${MAX_NOTE_LENGTH}`}
      onChangeText={onChange}
    />
  );
}
