import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With `chosen` it is one of a set of choices. Without, it is a small button, such as a quick reply. */
export function Pill({ label, icon, onPress, chosen }: Action & { chosen?: boolean }): ReactElement {
  const ink = chosen ? 'brandText' : 'label';
  const glyph = chosen ? 'checkmark' : icon;
  const paint = chosen ? 'border-brand-text bg-brand-tint' : 'border-outline/40 bg-card';
  return (
    <Touchable
      label={label}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border px-3.5 py-1 ${paint}`}
    >
      {glyph && <Icon inline name={glyph} size={18} color={ink} />}
      <Text variant="caption" weight="semibold" color={ink} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface ChoicePillsProps<Value> {
  /** Names the set for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Widens the pills to fill each line. */
  fill?: boolean;
}

export function ChoicePills<Value extends string>(props: ChoicePillsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
      {props.options.map(({ value, label, icon }) => (
        <View key={value} className={props.fill ? 'max-w-full grow' : 'max-w-full'}>
          <Pill
            label={label}
            icon={icon}
            chosen={value === props.value}
            onPress={() => props.onChange(value)}
          />
        </View>
      ))}
    </View>
  );
}
