import clsx from 'clsx';
import { checkmarkOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface PillsProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Pills<Value extends string>({
  label,
  options,
  value,
  onChange,
}: PillsProps<Value>): ReactElement {
  return (
    <div role="group" aria-label={label} className="flex flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <button
            key={option.value}
            type="button"
            aria-pressed={chosen}
            onClick={() => onChange(option.value)}
            className={clsx(
              'inline-flex min-h-9 items-center gap-1.5 rounded-full border px-3.5 font-medium transition',
              chosen
                ? 'border-brand-text bg-brand-tint text-text'
                : 'border-outline/30 bg-card text-label hover:border-outline',
            )}
          >
            {chosen && <Icon icon={checkmarkOutline} size={16} className="-ml-1 text-brand-text" />}
            {option.label}{' '}
            {option.count !== undefined && (
              <span
                className={clsx(
                  '-mr-1.5 min-w-5 rounded-full px-1.5 text-xs font-semibold tabular-nums leading-5',
                  chosen ? 'bg-card' : 'bg-field',
                )}
              >
                {option.count}
              </span>
            )}
          </button>
        );
      })}
    </div>
  );
}
