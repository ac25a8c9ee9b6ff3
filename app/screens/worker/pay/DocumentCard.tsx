import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@shiftlark/core/pay/money';
import type { PayDocument, PayKind } from '@shiftlark/core/pay/types';
import { Card } from '../../../components/Card';
import { Icon, IconCircle, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';
import { useAppNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';

const ICONS: Record<PayKind, IconName> = {
  payslip: 'document-text',
  summary: 'stats-chart',
  receipt: 'receipt',
};

export function DocumentCard({ document, saved }: { document: PayDocument; saved: boolean }): ReactElement {
  const { t } = useTranslation();
  const { dateRange, language } = useFormats();
  const { largeText } = useTheme();
  const navigation = useAppNavigation();
  const { id, kind, periodStart, periodEnd, net, currency } = document;
  return (
    <Card
      className="flex-row items-center"
      onPress={() => navigation.navigate('PayDocument', { documentId: id })}
    >
      {!largeText && <IconCircle name={ICONS[kind]} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text weight="semibold">{t(`pay.kinds.${kind}`)}</Text>
          <Text variant="title" weight="bold" tabular>
            {formatMoney(net, currency, language)}
          </Text>
        </View>
        <Text variant="caption" color="secondary">
          {dateRange(periodStart, periodEnd)}
        </Text>
        {saved && (
          <View className="flex-row items-center gap-1">
            <Icon inline name="checkmark-circle" size={16} color="muted" />
            <Text variant="caption" color="muted" className="shrink">
              {t('pay.saved')}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
