import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@shiftlark/core/pay/money';
import type { PayDocument } from '@shiftlark/core/pay/types';
import { Across } from '../../../components/Across';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/use-formats';

const LOOKS = {
  gross: { weight: 'medium', color: 'text' },
  net: { weight: 'bold', color: 'goodInk' },
} as const;

/** Real text, so that it can be read aloud, and read while the PDF cannot. */
export function Figures({ document }: { document: PayDocument }): ReactElement {
  const { t } = useTranslation();
  const { dateRange, language } = useFormats();
  return (
    <Card flush className="gap-1.5 px-4 py-2.5">
      <Text role="heading" weight="semibold">
        {dateRange(document.periodStart, document.periodEnd)}
      </Text>
      <Across>
        {(['gross', 'net'] as const).map((figure) => (
          <View key={figure} accessible>
            <Text variant="caption" color="secondary">
              {t(`pay.${figure}`)}
            </Text>
            <Text variant="header" tabular {...LOOKS[figure]}>
              {formatMoney(document[figure], document.currency, language)}
            </Text>
          </View>
        ))}
      </Across>
    </Card>
  );
}
