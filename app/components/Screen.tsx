import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { usePullToRefresh } from '../hooks/use-pull-to-refresh';
import type { IconButtonProps } from './Button';
import { Header, TitleBar } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { PageBody, useInTabs, type PageBodyProps } from './PageBody';
import { AboveToasts } from './ToastHost';

interface ScreenProps extends PageBodyProps {
  title: string;
  /** The header's one round button. */
  action?: IconButtonProps;
  /** In place of the title bar. */
  header?: ReactNode;
  refreshable?: boolean;
}

/** The frame of every screen behind the sign-in. */
export function Screen({ title, action, header, refreshable, ...body }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const onBack = useInTabs() ? undefined : (): void => navigation.goBack();
  const pullToRefresh = usePullToRefresh();
  return (
    <View className="flex-1 bg-page">
      <AboveToasts>
        <Header>{header ?? <TitleBar title={title} onBack={onBack} action={action} />}</Header>
        <OfflineBanner />
      </AboveToasts>
      <PageBody {...body} refreshControl={refreshable ? pullToRefresh : undefined} />
    </View>
  );
}
