import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { countCharacters } from '@shiftlark/core/fields';
import { useTheme } from '../theme/theme';
import { typeStyle } from '../theme/type';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { Icon, type IconName } from './Icon';
import { useKeptInView } from './PageScroll';
import { Text } from './Text';

interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Leaves the label to screen readers, where the place says what the field is for. */
  hideLabel?: boolean;
  /** Inside the field, before the text. */
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Shows a counter. Typing past it is allowed, so that pasted text is never cut. */
  limit?: number;
  /** The height of a multiline field before it grows. */
  lines?: number;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  icon,
  hint,
  error,
  limit,
  lines = 3,
  ref,
  ...input
}: FieldProps): ReactElement {
  const { colors, dark, textScale, largeText } = useTheme();
  const [focused, setFocused] = useState(false);
  const frame = useKeptInView(focused, error);
  const { fontSize, lineHeight } = typeStyle('body', textScale);
  const glyph = largeText ? undefined : icon;
  const count = countCharacters(input.value.trim());

  return (
    <View ref={frame} className="gap-1.5">
      {!hideLabel && <FieldLabel label={label} />}
      <View>
        <TextInput
          {...input}
          ref={ref}
          aria-label={label}
          allowFontScaling={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondary}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={{
            minHeight: 34 + lineHeight * (input.multiline ? lines : 1),
            maxHeight: 34 + lineHeight * (lines + 3),
            paddingLeft: glyph ? 44 : 14,
            paddingRight: 14,
            paddingVertical: 14,
            borderWidth: 2,
            borderRadius: 8,
            borderColor: error ? colors.badInk : colors[focused ? 'brandText' : 'outline'],
            outlineColor: error ? colors.badInk : colors.brandText,
            outlineStyle: 'solid',
            outlineWidth: focused ? 1 : 0,
            backgroundColor: colors.card,
            color: colors.text,
            fontSize,
            lineHeight: input.multiline ? lineHeight : undefined,
          }}
        />
        {glyph && (
          <View className="absolute inset-y-0 left-4 justify-center" style={{ pointerEvents: 'none' }}>
            <Icon name={glyph} size={20} />
          </View>
        )}
      </View>
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
      {(error !== undefined || limit !== undefined) && (
        <View className="flex-row flex-wrap gap-x-3">
          <FieldError message={error} />
          {limit !== undefined && (
            <Text
              variant="caption"
              color={count > limit ? 'badInk' : 'secondary'}
              className="ml-auto"
              tabular
            >
              {`${count}/${limit}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
