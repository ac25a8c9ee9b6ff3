import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse } from 'date-fns';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Modal, StyleSheet, Text, TouchableOpacity, View } from 'react-native';
import { FIXED_COLORS } from '@shiftlark/core/theme/tokens';
import type { PickerProps } from '../../app/device';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** A bare time is placed on a day when clocks do not change, so that every time exists. */
const PLAIN_DAY = new Date(2025, 0, 15);

const dateOf = ({ value, mode }: PickerProps): Date => parse(value, PATTERNS[mode], PLAIN_DAY);

function finish({ mode, onPick, onClose }: PickerProps, picked: Date): void {
  onPick(format(picked, PATTERNS[mode]));
  onClose();
}

/** Opened once, by call: the library's component resets the dialog whenever its parent renders. */
export function AndroidPicker(props: PickerProps): null {
  const { mode, words } = props;
  const pick = useEffectEvent((picked: Date) => finish(props, picked));
  const close = useEffectEvent(() => props.onClose());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: dateOf(props),
      is24Hour: true,
      positiveButton: { label: words.confirm },
      negativeButton: { label: words.cancel },
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => close(),
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function IosPicker(props: PickerProps): ReactElement {
  const { mode, label, words, dark, onClose } = props;
  const [picked, setPicked] = useState(() => dateOf(props));
  const scheme = dark ? 'dark' : 'light';
  const colors = FIXED_COLORS[scheme];
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.scrim, { backgroundColor: `${colors.scrim}80` }]}>
        <View style={[styles.card, { backgroundColor: colors.card }]}>
          <Text accessibilityRole="header" style={[styles.title, { color: colors.text }]}>
            {label}
          </Text>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={picked}
            themeVariant={scheme}
            onValueChange={(_event, date) => setPicked(date)}
          />
          <View style={styles.buttons}>
            <DialogButton label={words.cancel} color={colors.secondary} onPress={onClose} />
            <DialogButton
              label={words.confirm}
              color={colors.infoInk}
              onPress={() => finish(props, picked)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

function DialogButton({
  label,
  color,
  onPress,
}: {
  label: string;
  color: string;
  onPress: () => void;
}): ReactElement {
  return (
    <TouchableOpacity accessibilityRole="button" style={styles.button} onPress={onPress}>
      <Text style={[styles.title, { color }]}>{label}</Text>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', padding: 16 },
  card: { alignItems: 'center', paddingTop: 20, borderRadius: 16 },
  title: { fontSize: 18, fontWeight: '600', textAlign: 'center' },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, justifyContent: 'center', minHeight: 56 },
});
