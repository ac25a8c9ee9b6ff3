import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { codeDigitsIn } from '@shiftlark/core/account/sign-in-code';
import { LIMITS } from '@shiftlark/core/limits';
import { useTheme } from '../theme/theme';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { useKeptInView } from './PageScroll';
import { Text } from './Text';

interface CodeFieldProps {
  label: string;
  value: string;
  error?: string;
  onChange: (code: string) => void;
  ref?: Ref<TextInput>;
}

/** One input laid over six boxes, so that paste and autofill work. */
export function CodeField({ label, value, error, onChange, ref }: CodeFieldProps): ReactElement {
  const { dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const frame = useKeptInView(focused, error);
  const restingBorder = error ? 'border-bad-ink bg-card' : 'border-outline bg-card';
  return (
    <View ref={frame} className="gap-1.5">
      <FieldLabel label={label} />
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: LIMITS.signInCodeDigits }, (_, place) => (
            <View
              key={place}
              className={`min-h-16 flex-1 items-center justify-center rounded-field border-2 ${
                focused && place === value.length ? 'border-brand-text bg-brand-tint' : restingBorder
              }`}
            >
              <Text variant="total" tabular>
                {value[place]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(codeDigitsIn(text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={dark ? 'dark' : 'light'}
          // iOS sends no touches to a view that is wholly transparent.
          className="absolute inset-0 text-transparent opacity-[0.02]"
        />
      </View>
      <FieldError message={error} />
    </View>
  );
}
