import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

export interface MarkProps {
  role: 'checkbox' | 'radio' | 'switch';
  checked: boolean;
}

/** The picture of a row's state. The row itself is the control, so that a gloved thumb cannot miss. */
export function Mark({ role, checked }: MarkProps): ReactElement {
  const paint = checked ? 'border-brand-edge bg-brand-fill' : 'border-outline bg-card';
  if (role === 'switch') {
    return (
      <View className={`h-8 w-[52px] justify-center rounded-full border-2 ${paint}`}>
        <View
          className={`rounded-full ${checked ? 'ml-[22px] h-6 w-6 bg-on-brand' : 'ml-1.5 h-4 w-4 bg-outline'}`}
        />
      </View>
    );
  }
  const shape = role === 'radio' ? 'rounded-full' : 'rounded-field';
  return (
    <View className={`h-7 w-7 items-center justify-center border-2 ${shape} ${paint}`}>
      {checked && <Icon name="checkmark" size={20} color="onBrand" solid />}
    </View>
  );
}
