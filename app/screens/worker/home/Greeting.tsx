import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocalTime } from '@shiftlark/core/time/types';
import { MINUTE_MS } from '@shiftlark/core/time/units';
import { CompanyLogo } from '../../../components/CompanyLogo';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useNow } from '../../../hooks/use-now';
import { useAccount, useWorkspaceLogo } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';

function partOfDay(time: LocalTime): 'morning' | 'afternoon' | 'evening' {
  if (time < '04:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** With large text the greeting gives its room to the shift. */
export function Greeting(): ReactElement {
  const { t } = useTranslation();
  const { user, workspace } = useAccount();
  const { largeText } = useTheme();
  const time = useFormats().time(useNow(MINUTE_MS));
  return (
    <>
      <CompanyLogo name={workspace.name} uri={useWorkspaceLogo()} size={48} />
      <View accessible role="heading" aria-level={1} className="flex-1 pl-1">
        <Text variant="caption" weight="semibold" color="brandText" numberOfLines={largeText ? 2 : 1}>
          {workspace.name}
        </Text>
        {!largeText && (
          <Text variant="header" numberOfLines={2}>
            {t(`home.greeting.${partOfDay(time)}`, { name: user.firstName })}
          </Text>
        )}
      </View>
    </>
  );
}
