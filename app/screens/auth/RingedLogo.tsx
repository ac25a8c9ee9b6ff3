import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import logo from '../../../assets/logo.png';

export function RingedLogo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden className="rounded-full border-2 border-brand-text/30 bg-brand-fill/10 p-1.5">
      <Image source={logo} style={{ width: size, height: size, borderRadius: size / 2 }} />
    </View>
  );
}
