import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PayPdf } from '../../../api/pay-documents';
import { FailedState } from '../../../components/EmptyState';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../store/hooks';

/** Stands in for the pages until the PDF is on the phone. */
export function Download({ pdf: { failed, progress, downloadAgain } }: { pdf: PayPdf }): ReactElement {
  const { t } = useTranslation();
  const { online } = useConnection();
  if (failed) {
    const cause = online ? 'failed' : 'offline';
    return (
      <FailedState
        icon={online ? 'alert-circle' : 'cloud-offline'}
        title={t(`pay.pdf.${cause}`)}
        text={t(`pay.pdf.${cause}Advice`)}
        onRetry={downloadAgain}
      />
    );
  }
  return (
    <View className="grow items-center justify-center gap-3 py-8">
      <Spinner size="large" />
      {progress !== undefined && (
        <Text color="secondary" tabular>
          {t('pay.pdf.downloading', { percent: Math.round(progress * 100) })}
        </Text>
      )}
    </View>
  );
}
