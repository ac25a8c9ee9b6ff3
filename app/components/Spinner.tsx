import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorToken } from '@shiftlark/core/theme/palette';
import { useTheme } from '../theme/theme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'brandText', size = 'small' }: SpinnerProps): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useTheme().colors[color]} size={size} />;
}
