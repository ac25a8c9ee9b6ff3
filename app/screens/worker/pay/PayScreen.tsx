import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAY_KINDS, type PayKind } from '@shiftlark/core/pay/types';
import { formatMinutes } from '@shiftlark/core/time/format';
import { withData } from '../../../api/hooks';
import { usePayDocuments, useSavedPdfIds } from '../../../api/pay-documents';
import { useWeekMinutes } from '../../../api/timesheets';
import { Card } from '../../../components/Card';
import { ChoicePills } from '../../../components/ChoicePills';
import { EmptyState } from '../../../components/EmptyState';
import { Chevron, IconCircle } from '../../../components/Icon';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';
import { DocumentCard } from './DocumentCard';

function WeekCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { largeText } = useTheme();
  return (
    <Card className="flex-row items-center" onPress={() => navigation.navigate('Timesheet', {})}>
      {!largeText && <IconCircle name="time" size={48} />}
      <View className="flex-1">
        <Text variant="caption" color="secondary">
          {t('home.weekHours')}
        </Text>
        <Text variant="total" tabular>
          {formatMinutes(useWeekMinutes())}
        </Text>
        <Text variant="caption" weight="semibold" color="brandText">
          {t('pay.openTimesheet')}
        </Text>
      </View>
      <Chevron />
    </Card>
  );
}

export function PayScreen(): ReactElement {
  const { t } = useTranslation();
  const documents = usePayDocuments();
  const savedIds = useSavedPdfIds();
  const [filter, setFilter] = useState<PayKind | 'all'>('all');
  const listed = documents.data?.filter(({ kind }) => filter === 'all' || kind === filter);
  const filters = [
    { value: 'all' as const, label: t('pay.all') },
    ...PAY_KINDS.map((value) => ({ value, label: t(`pay.kinds.${value}`) })),
  ];

  return (
    <Screen title={t('common.tabs.Pay')} scroll={false}>
      <QueryList
        query={withData(documents, listed)}
        empty={<EmptyState icon="wallet" title={t(`pay.none.${filter}`)} text={t('pay.noneAdvice')} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DocumentCard document={item} saved={savedIds.includes(item.id)} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <WeekCard />
            <Section title={t('pay.documents')}>
              <ChoicePills
                fill
                label={t('pay.documents')}
                options={filters}
                value={filter}
                onChange={setFilter}
              />
            </Section>
          </View>
        }
      />
    </Screen>
  );
}
