import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { formatMoney } from '@shiftlark/core/pay/money';
import type { PayDocument } from '@shiftlark/core/pay/types';
import { usePayDocuments, usePayPdf, type PayPdf } from '../../../api/pay-documents';
import { Across } from '../../../components/Across';
import { Button } from '../../../components/Button';
import { EmptyState, FailedState } from '../../../components/EmptyState';
import { Unloaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useFormats } from '../../../hooks/use-formats';
import { useParams } from '../../../navigation/routes';
import { useConnection } from '../../../store/hooks';
import { useTheme } from '../../../theme/theme';
import { PasswordForm } from './PasswordForm';
import { PdfPages } from './PdfPages';

/** With large text the figures scroll away, and the pages take this much of the window. */
const PAGES_SHARE = 0.6;

function Figures({ document }: { document: PayDocument }): ReactElement {
  const { t } = useTranslation();
  const { dateRange, language } = useFormats();
  return (
    <View className="gap-1.5">
      <Text role="heading" weight="semibold">
        {dateRange(document.periodStart, document.periodEnd)}
      </Text>
      <Across>
        {(['gross', 'net'] as const).map((figure) => (
          <View key={figure} accessible>
            <Text variant="caption" color="secondary">
              {t(`pay.${figure}`)}
            </Text>
            <Text variant="header" weight={figure === 'net' ? 'bold' : 'regular'} tabular>
              {formatMoney(document[figure], document.currency, language)}
            </Text>
          </View>
        ))}
      </Across>
    </View>
  );
}

function Download({ pdf: { failed, progress, downloadAgain } }: { pdf: PayPdf }): ReactElement {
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

function Reader({ document }: { document: PayDocument }): ReactElement {
  const { t } = useTranslation();
  const { largeText } = useTheme();
  const { height } = useWindowDimensions();
  const pdf = usePayPdf(document.id);
  const [password, setPassword] = useState<string>();
  const [obstacle, setObstacle] = useState<'password' | 'unreadable' | null>(null);
  const kind = t(`pay.kinds.${document.kind}`);
  const shownUri = obstacle ? null : pdf.uri;
  const scrolls = largeText || shownUri === null;

  const share = (): Promise<void> =>
    pdf
      .share(`${kind} ${document.periodEnd}.pdf`)
      .catch(() => showToast({ tone: 'bad', title: t('pay.shareFailed') }));

  async function readAgain(): Promise<void> {
    await pdf.downloadAgain();
    setObstacle(null);
  }

  return (
    <Screen
      title={kind}
      scroll={scrolls}
      footer={
        pdf.uri !== null && (
          <Button
            variant={obstacle ? 'secondary' : 'primary'}
            icon="share-social"
            label={t('pay.share')}
            onPress={share}
          />
        )
      }
    >
      <View className={scrolls ? '' : 'px-4 py-3'}>
        <Figures document={document} />
      </View>
      {shownUri !== null && (
        <View style={scrolls ? { height: height * PAGES_SHARE } : { flex: 1 }}>
          <PdfPages uri={shownUri} password={password} onError={setObstacle} />
        </View>
      )}
      {pdf.uri === null && !obstacle && <Download pdf={pdf} />}
      {obstacle === 'password' && (
        <PasswordForm
          wasWrong={password !== undefined}
          onSubmit={(typed) => {
            setPassword(typed);
            setObstacle(null);
          }}
        />
      )}
      {obstacle === 'unreadable' && (
        <FailedState
          icon="alert-circle"
          title={t('pay.pdf.unreadable')}
          text={t('pay.pdf.unreadableAdvice')}
          onRetry={readAgain}
        />
      )}
    </Screen>
  );
}

export function PayDocumentScreen(): ReactElement {
  const { t } = useTranslation();
  const { documentId } = useParams<'PayDocument'>();
  const documents = usePayDocuments();
  const document = documents.data?.find(({ id }) => id === documentId);
  if (document) return <Reader key={documentId} document={document} />;

  // A saved list may simply be older than the document, so only a fresh one proves that it is gone.
  const isWithdrawn = documents.data && !documents.isFetching && !documents.isError;
  return (
    <Screen title={t('pay.document')}>
      {isWithdrawn ? (
        <EmptyState icon="document" title={t('pay.withdrawn')} text={t('pay.withdrawnAdvice')} />
      ) : (
        <Unloaded query={documents} />
      )}
    </Screen>
  );
}
