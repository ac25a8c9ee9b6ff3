import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useRefresh } from '../store/hooks';
import { useTheme } from '../theme/theme';

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { refreshing, refresh } = useRefresh();
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brandText}
      colors={[colors.brandText]}
      progressBackgroundColor={colors.card}
    />
  );
}
