import type { ReactElement, ReactNode } from 'react';

/** Labels with their values. A value that is null, undefined or false is left out. */
export function Facts({ facts }: { facts: Record<string, ReactNode> }): ReactElement {
  const shown = Object.entries(facts).filter(([, value]) => (value ?? false) !== false);
  return (
    <dl className="divide-y">
      {shown.map(([label, value]) => (
        <div key={label} className="flex justify-between gap-6 py-2 first:pt-0 last:pb-0">
          <dt className="shrink-0 text-secondary">{label}</dt>
          <dd className="min-w-0 text-right font-medium tabular-nums">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
