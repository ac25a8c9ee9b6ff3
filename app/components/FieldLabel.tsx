import type { ReactElement } from 'react';
import { Text } from './Text';

/** Screen readers skip it, since the field itself carries the same name. */
export function FieldLabel({ label }: { label: string }): ReactElement {
  return (
    <Text aria-hidden variant="caption" weight="semibold" color="label">
      {label}
    </Text>
  );
}
