import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

interface ChoiceSheetProps<Value> extends Pick<SheetProps, 'open' | 'title' | 'onClose'> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

export function ChoiceSheet<Value>({
  options,
  value,
  onChange,
  ...sheet
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet} flush>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <Row
            key={option.label}
            title={option.label}
            icon={option.icon}
            control={{ role: 'radio', checked: option.value === value }}
            onPress={() => {
              onChange(option.value);
              sheet.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
