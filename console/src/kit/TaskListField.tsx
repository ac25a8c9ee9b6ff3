import type { ReactElement } from 'react';
import { useState } from 'react';
import { useController, type FieldError, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from './FieldFrame';

function titlesIn(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** The form holds a list of titles. One a line lets a whole checklist be pasted, and reordered by cut and paste. */
export function TaskListField<Values extends FieldValues, Checked>(
  props: FieldProps<Values, Checked>,
): ReactElement {
  const { control, name, hint = 'One task on each line.', ...words } = props;
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const titles: readonly string[] = field.value ?? [];
  // Blank lines and spaces stay while typing, until the form is given another list.
  const text = titlesIn(typed).join('\n') === titles.join('\n') ? typed : titles.join('\n');
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();
  return (
    <FieldFrame {...words} hint={hint} error={errors.find(Boolean)?.message}>
      {(aria) => (
        <textarea
          className="input leading-6"
          placeholder="Type or paste a checklist"
          rows={Math.min(12, Math.max(3, text.split('\n').length))}
          {...aria}
          {...field}
          value={text}
          onChange={(event) => {
            setTyped(event.target.value);
            field.onChange(titlesIn(event.target.value));
          }}
        />
      )}
    </FieldFrame>
  );
}
