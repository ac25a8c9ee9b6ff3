import { isHex } from '@shiftlark/core/theme/color';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame, type FieldProps } from '../../kit/FieldFrame';

const SUGGESTIONS = {
  Blue: '#2563EB',
  Teal: '#0F766E',
  Green: '#15803D',
  Yellow: '#FACC15',
  Orange: '#C2410C',
  Pink: '#BE185D',
  Purple: '#6D28D9',
  Slate: '#475569',
};

export function ColorField<Values extends FieldValues, Checked>({
  control,
  name,
  ...words
}: FieldProps<Values, Checked>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const color = String(field.value).toUpperCase();
  return (
    <FieldFrame {...words} error={fieldState.error?.message}>
      {(aria) => (
        <>
          <div className="flex gap-2">
            <input
              type="color"
              aria-label="Pick from all shades"
              className="input h-11 w-14 shrink-0 cursor-pointer px-1.5 py-1"
              value={isHex(color) ? color : SUGGESTIONS.Blue}
              onChange={({ target }) => field.onChange(target.value.toUpperCase())}
            />
            <input className="input font-mono" autoComplete="off" spellCheck={false} {...aria} {...field} />
          </div>
          <div className="mt-1.5 flex flex-wrap gap-2.5">
            {Object.entries(SUGGESTIONS).map(([label, suggestion]) => (
              <button
                key={label}
                type="button"
                aria-label={label}
                title={label}
                aria-pressed={suggestion === color}
                style={{ backgroundColor: suggestion }}
                className="size-8 rounded-full border border-outline/40 ring-text ring-offset-2 ring-offset-card aria-pressed:ring-2"
                onClick={() => field.onChange(suggestion)}
              />
            ))}
          </div>
        </>
      )}
    </FieldFrame>
  );
}
