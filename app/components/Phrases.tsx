import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill } from './ChoicePills';

interface PhrasesProps {
  phrases: string[];
  onChoose: (phrase: string) => void;
}

/** Ready-made words for an empty field. */
export function Phrases({ phrases, onChoose }: PhrasesProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {phrases.map((phrase) => (
        <Pill key={phrase} label={phrase} onPress={() => onChoose(phrase)} />
      ))}
    </View>
  );
}
