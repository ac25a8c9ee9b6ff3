import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { PayDocument } from '@shiftlark/core/pay/types';
import { usePayDocuments, usePayPdf } from '../../../api/pay-documents';
import { Button } from '../../../components/Button';
import { EmptyState, FailedState } from '../../../components/EmptyState';
import { Unloaded } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useParams } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';
import { Download } from './Download';
import { Figures } from './Figures';
import { LockedDocument } from './LockedDocument';
import { PdfPages } from './PdfPages';

/** With large text the figures scroll away, and the pages take this much of the window. */
const PAGES_SHARE = 0.6;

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

  const share = {
    icon: 'share-social',
    label: t('pay.share'),
    onPress: () =>
      pdf
        .share(`${kind} ${document.periodEnd}.pdf`)
        .catch(() => showToast({ tone: 'bad', title: t('pay.shareFailed') })),
  } as const;

  async function readAgain(): Promise<void> {
    await pdf.downloadAgain();
    setObstacle(null);
  }

  if (obstacle === 'password') {
    return (
      <LockedDocument
        document={document}
        share={share}
        wasWrong={password !== undefined}
        onSubmit={(typed) => {
          setPassword(typed);
          setObstacle(null);
        }}
      />
    );
  }
  return (
    <Screen
      title={kind}
      scroll={scrolls}
      footer={pdf.uri !== null && <Button variant={obstacle ? 'secondary' : 'primary'} {...share} />}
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
