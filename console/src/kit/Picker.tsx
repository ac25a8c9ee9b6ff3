import { search } from '@shiftlark/core/search';
import clsx from 'clsx';
import { useCombobox, type DownshiftEvent } from 'downshift';
import { checkmarkOutline, closeOutline } from 'ionicons/icons';
import { useState, type KeyboardEvent, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DropArrow, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Lines } from './Lines';
import { reveal } from './reveal';

const MAX_SHOWN = 50;

interface PickerOption {
  value: string;
  label: string;
  detail?: string;
}

export interface PickerFieldProps<Values extends FieldValues, Checked> extends FieldProps<Values, Checked> {
  options: readonly PickerOption[];
  /** The form then holds a list of values, and otherwise one value or null. */
  multiple?: boolean;
  placeholder?: string;
}

/** Chooses from a long list by typing a few letters. */
export function PickerField<Values extends FieldValues, Checked>(
  props: PickerFieldProps<Values, Checked>,
): ReactElement {
  const { control, name, options, multiple, placeholder = 'Type to search', ...words } = props;
  const {
    field: { value, ref, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState<string | null>(null);
  const values: unknown[] = [value].flat().filter(Boolean);
  const chosen = options.filter((option) => values.includes(option.value));
  const matches = search(options, typed ?? '', (option) => `${option.label} ${option.detail ?? ''}`);
  const shown = matches.slice(0, MAX_SHOWN);

  function toggle(option: PickerOption): void {
    onChange(
      values.includes(option.value)
        ? values.filter((other) => other !== option.value)
        : [...values, option.value],
    );
  }

  const { isOpen, highlightedIndex, getInputProps, getMenuProps, getItemProps } = useCombobox({
    items: shown,
    selectedItem: null,
    inputValue: typed ?? (multiple ? '' : (chosen[0]?.label ?? '')),
    itemToString: (option) => option?.label ?? '',
    // After typing, Enter takes the best match.
    stateReducer: (_state, { type, changes }) =>
      type === useCombobox.stateChangeTypes.InputChange && changes.inputValue
        ? { ...changes, highlightedIndex: 0 }
        : changes,
    onIsOpenChange: (change) => !change.isOpen && setTyped(null),
    onSelectedItemChange: ({ selectedItem }) => {
      if (!selectedItem) return;
      if (multiple) toggle(selectedItem);
      else onChange(selectedItem.value);
    },
  });
  const input = getInputProps({
    ref,
    placeholder,
    'aria-labelledby': undefined,
    onBlur,
    onFocus: (event) => event.currentTarget.select(),
    onChange: ({ currentTarget }) => {
      setTyped(currentTarget.value);
      if (!multiple && currentTarget.value === '') onChange(null);
    },
    onKeyDown: (event: DownshiftEvent<KeyboardEvent<HTMLInputElement>>) => {
      // With the list closed, Escape is for the drawer around it.
      if (event.key === 'Escape' && !isOpen) event.nativeEvent.preventDownshiftDefault = true;
    },
  });
  const menu = getMenuProps({ 'aria-label': 'Matches' });

  return (
    <FieldFrame {...words} error={fieldState.error?.message}>
      {(aria) => (
        <>
          <div className="relative">
            <input className="input pr-9" {...input} {...aria} />
            <DropArrow />
            <div
              ref={isOpen ? reveal : null}
              hidden={!isOpen}
              className="absolute inset-x-0 top-12 z-30 scroll-mb-4 overflow-hidden rounded-xl border border-outline/50 bg-card shadow-xl"
            >
              <ul {...menu} className="max-h-64 overflow-y-auto p-1 empty:p-0">
                {isOpen &&
                  shown.map((option, index) => (
                    <li
                      key={option.value}
                      {...getItemProps({
                        item: option,
                        index,
                        'aria-selected': values.includes(option.value),
                      })}
                      className={clsx(
                        'flex min-h-10 cursor-pointer items-center justify-between gap-3 rounded-lg px-3 py-1',
                        index === highlightedIndex && 'bg-brand-tint',
                      )}
                    >
                      <Lines title={option.label} detail={option.detail} />
                      {values.includes(option.value) && (
                        <Icon icon={checkmarkOutline} className="text-brand-text" />
                      )}
                    </li>
                  ))}
              </ul>
              <p role="status" className="px-4 py-2.5 text-secondary empty:hidden">
                {matches.length === 0 &&
                  (options.length === 0 ? 'There is nothing to choose from yet.' : 'Nothing matches.')}
                {matches.length > shown.length && `Type to search ${matches.length - shown.length} more.`}
              </p>
            </div>
          </div>
          {multiple && chosen.length > 0 && (
            <ul className="mt-0.5 flex flex-wrap gap-1.5">
              {chosen.map((option) => (
                <li
                  key={option.value}
                  className="flex max-w-full items-center rounded-full bg-brand-tint pl-3 font-medium"
                >
                  <span className="truncate">{option.label}</span>
                  <button
                    type="button"
                    aria-label={`Remove ${option.label}`}
                    onClick={() => toggle(option)}
                    className="grid size-8 shrink-0 place-items-center rounded-full text-secondary hover:text-text"
                  >
                    <Icon icon={closeOutline} size={16} />
                  </button>
                </li>
              ))}
            </ul>
          )}
        </>
      )}
    </FieldFrame>
  );
}
