import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { TABS, type TabEntry } from './tabs';

const nothingUnread = (): number => 0;

function Tab({
  tab,
  active,
  onPress,
}: {
  tab: TabEntry;
  active: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { useUnreadCount = nothingUnread } = tab;
  const count = useUnreadCount();
  const name = t(`common.tabs.${tab.name}`);
  const color = active ? 'brandText' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={count > 0 ? t('common.unread', { name, count }) : name}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
    >
      {active && <View className="absolute top-0 h-[3px] w-8 self-center rounded-b-full bg-brand-text" />}
      <Icon name={tab.icon} color={color} solid={active} />
      <Text variant="badge" color={color} weight={active ? 'semibold' : 'medium'} numberOfLines={1}>
        {name}
      </Text>
      <View className="absolute left-1/2 top-1 ml-1">
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

export function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-divider bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab, index) => (
        <Tab
          key={tab.name}
          tab={tab}
          active={index === state.index}
          onPress={() => navigation.navigate(tab.name)}
        />
      ))}
    </View>
  );
}
