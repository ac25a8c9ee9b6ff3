import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps extends Action {
  /** Makes it one of a set of choices. Without it, it is a small button, such as a quick reply. */
  chosen?: boolean;
  /** Its parent widens it, so it needs less padding of its own. */
  stretched?: boolean;
}

export function Pill({ label, icon, onPress, chosen, stretched }: PillProps): ReactElement {
  const ink = chosen ? 'brandText' : 'label';
  const glyph = chosen ? 'checkmark' : icon;
  const paint = chosen ? 'border-brand-text bg-brand-tint' : 'border-outline/40 bg-card';
  return (
    <Touchable
      label={label}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-3xl border py-1 ${stretched ? 'px-2' : 'px-3.5'} ${paint}`}
    >
      {glyph && <Icon inline name={glyph} size={18} color={ink} />}
      <Text variant="caption" weight="semibold" color={chosen ? 'text' : 'label'} className="shrink">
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
            stretched={props.fill}
            chosen={value === props.value}
            onPress={() => props.onChange(value)}
          />
        </View>
      ))}
    </View>
  );
}
