import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LIMITS } from '@shiftlark/core/limits';
import type { Colleague } from '@shiftlark/core/team/types';
import { useColleagues } from '../../../api/colleagues';
import { directTo } from '../../../api/messages';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/Field';
import { QueryList } from '../../../components/QueryList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccount } from '../../../store/hooks';

function ColleagueRow({ colleague }: { colleague: Colleague }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const navigation = useAppNavigation();
  const role = t(colleague.id === user.supervisorId ? 'chat.yourSupervisor' : 'chat.supervisor');
  return (
    <Card flush>
      <Row
        title={colleague.displayName}
        subtitle={colleague.role === 'supervisor' ? role : undefined}
        leading={<Avatar name={colleague.displayName} />}
        onPress={() => navigation.replace('Thread', directTo(user.id, colleague))}
      />
    </Card>
  );
}

export function NewMessageScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const colleagues = useColleagues(search);

  return (
    <Screen title={t('chat.newMessage')} scroll={false}>
      <View className="border-b border-divider px-4 py-3">
        <Field
          icon="search"
          label={t('chat.search')}
          value={search}
          onChangeText={setSearch}
          maxLength={LIMITS.name.max}
          autoCorrect={false}
          inputMode="search"
        />
      </View>
      <QueryList
        reorders
        query={colleagues}
        empty={<EmptyState icon="search" title={t('chat.nobodyFound')} text={t('chat.nobodyFoundAdvice')} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ColleagueRow colleague={item} />}
      />
    </Screen>
  );
}
