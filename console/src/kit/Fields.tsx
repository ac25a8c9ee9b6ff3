import { useId, type ComponentProps, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldError, FieldFrame, type FieldProps } from './FieldFrame';
import { Select, type SelectProps } from './Select';

type InputProps = Pick<
  ComponentProps<'input'>,
  'type' | 'placeholder' | 'autoComplete' | 'autoFocus' | 'inputMode' | 'min' | 'max' | 'step' | 'readOnly'
>;

function InputField<Values extends FieldValues, Checked>(
  props: FieldProps<Values, Checked> & InputProps & { read: (input: HTMLInputElement) => unknown },
): ReactElement {
  const { control, name, label, hint, optional, read, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} optional={optional} error={fieldState.error?.message}>
      {(aria) => (
        <input
          className="input"
          {...aria}
          {...input}
          {...field}
          value={field.value ?? ''}
          onChange={({ target }) => field.onChange(read(target))}
        />
      )}
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues, Checked>(
  props: FieldProps<Values, Checked> & InputProps,
): ReactElement {
  return <InputField autoComplete="off" {...props} read={({ value }) => value} />;
}

/** The form holds a number, or null while the field is empty. */
export function NumberField<Values extends FieldValues, Checked>(
  props: FieldProps<Values, Checked> & InputProps,
): ReactElement {
  return (
    <InputField
      type="number"
      step="any"
      {...props}
      read={({ value, valueAsNumber }) => (value === '' ? null : valueAsNumber)}
    />
  );
}

export function TextAreaField<Values extends FieldValues, Checked>(
  props: FieldProps<Values, Checked> & { placeholder?: string; rows?: number },
): ReactElement {
  const { control, name, placeholder, rows = 3, ...words } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...words} error={fieldState.error?.message}>
      {(aria) => (
        <textarea
          className="input"
          rows={rows}
          placeholder={placeholder}
          {...aria}
          {...field}
          value={field.value ?? ''}
        />
      )}
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues, Checked>(
  props: FieldProps<Values, Checked> & Pick<SelectProps, 'options'>,
): ReactElement {
  const { control, name, options, ...words } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...words} error={fieldState.error?.message}>
      {(aria) => <Select options={options} {...aria} {...field} value={field.value ?? ''} />}
    </FieldFrame>
  );
}

export function CheckboxField<Values extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Checked>): ReactElement {
  const id = useId();
  const {
    field: { value, ...field },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <div className="flex gap-3">
      <input
        id={id}
        type="checkbox"
        aria-describedby={`${id}-help`}
        className="tick-box mt-px"
        {...field}
        checked={Boolean(value)}
      />
      <div>
        <label htmlFor={id} className="block cursor-pointer font-medium text-label">
          {label}
        </label>
        <div id={`${id}-help`} className="text-caption text-secondary">
          {error ? <FieldError message={error.message} /> : hint}
        </div>
      </div>
    </div>
  );
}
