import { searchOutline } from 'ionicons/icons';
import { useState, type ReactElement } from 'react';
import { Icon } from './Icon';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps): ReactElement {
  // The address bar follows a moment behind the keys, so while typing the box shows its own copy.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <div className="relative w-60 max-w-full">
      <Icon icon={searchOutline} className="pointer-events-none absolute left-3 top-[11px] text-secondary" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        value={typed ?? value}
        onChange={(event) => {
          setTyped(event.target.value);
          onChange(event.target.value);
        }}
        onBlur={() => setTyped(null)}
        className="input min-h-10 bg-card pl-9"
      />
    </div>
  );
}
