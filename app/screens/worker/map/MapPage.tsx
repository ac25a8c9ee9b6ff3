import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Site } from '@shiftlark/core/rota/types';
import { CARD_SHADOW } from '@shiftlark/core/theme/tokens';
import { IconButton } from '../../../components/Button';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { SiteMap } from '../../../components/SiteMap';
import type { MapProps } from '../../../device';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';

interface MapPageProps extends Pick<MapProps, 'position' | 'route'> {
  site: Site;
  /** Floats between the two round buttons. */
  pill?: ReactNode;
  footer?: ReactNode;
  /** The bottom card. */
  children: ReactNode;
}

function Floating({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-3xl bg-card" style={{ boxShadow: CARD_SHADOW }}>
      {children}
    </View>
  );
}

/** The card sits below the map and not over it, so that it hides neither the pin nor the map's credits. */
export function MapPage({ pill, footer, children, ...map }: MapPageProps): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { views, largeText } = useTheme();
  const insets = useSafeAreaInsets();
  const [frameKey, setFrameKey] = useState(0);

  return (
    <View className="flex-1 bg-card" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-1">
        <SiteMap {...map} interactive frameKey={frameKey} />
        <View
          pointerEvents="box-none"
          className="absolute inset-x-4 flex-row items-center justify-between gap-2"
          style={{ top: insets.top + 8 }}
        >
          <Floating>
            <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />
          </Floating>
          {!largeText && Boolean(pill) && (
            <View className="shrink">
              <Floating>
                <View className="p-1.5">{pill}</View>
              </Floating>
            </View>
          )}
          <View className="w-12">
            {views.Map && (
              <Floating>
                <IconButton
                  icon="locate"
                  label={t('shifts.map.recentre')}
                  onPress={() => setFrameKey(frameKey + 1)}
                />
              </Floating>
            )}
          </View>
        </View>
      </View>
      <OfflineBanner />
      <ScrollView tabIndex={0} className="max-h-[45%] grow-0" contentContainerClassName="gap-3 p-4">
        {largeText && pill}
        {children}
      </ScrollView>
      {Boolean(footer) && <View className="border-t border-divider px-4 py-2.5">{footer}</View>}
    </View>
  );
}
