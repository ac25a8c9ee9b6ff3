import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Site } from '@shiftlark/core/rota/types';
import type { MapProps } from '../device';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

type SiteMapProps = Omit<MapProps, 'site' | 'color' | 'dark'> & { site: Site };

/** Fills its parent. Where the phone can draw no map, it shows the address. */
export function SiteMap(props: SiteMapProps): ReactElement {
  const { colors, dark, views } = useTheme();
  if (!views.Map) {
    return (
      <View className="grow items-center justify-center gap-2 bg-brand-tint p-4">
        <Icon name="location" size={40} color="brandText" />
        <Text color="secondary" numberOfLines={2} className="text-center">
          {props.site.address}
        </Text>
      </View>
    );
  }
  return (
    <View className="flex-1" style={{ pointerEvents: props.interactive ? 'auto' : 'none' }}>
      <views.Map {...props} color={colors.brandText} dark={dark} />
    </View>
  );
}
