import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { PayDocument } from '@shiftlark/core/pay/types';
import { useConnection, useSession } from '../store/hooks';
import { ignore } from '../sync/flow';
import { payDocumentsQuery, payFilesOf } from '../sync/pay-files';
import { useSaved, type Loaded } from './hooks';

/** The latest period first. */
export function usePayDocuments(): Loaded<PayDocument[]> {
  return useSaved(payDocumentsQuery);
}

export function useSavedPdfIds(): string[] {
  const payFiles = payFilesOf(useSession());
  useEffect(() => void payFiles.takeStock().catch(ignore), [payFiles]);
  return useStore(payFiles.store, ({ savedIds }) => savedIds);
}

export interface PayPdf {
  uri: string | null;
  /** From 0 to 1, once a download has started. */
  progress: number | undefined;
  failed: boolean;
  /** Throws any saved copy away, since a hotel Wi-Fi's page may have been saved in its place. */
  downloadAgain: () => Promise<void>;
  share: (fileName: string) => Promise<void>;
}

/** A document's PDF, from the phone or else from the server. A failed download is tried again on reconnecting. */
export function usePayPdf(id: string): PayPdf {
  const payFiles = payFilesOf(useSession());
  const { online } = useConnection();
  const [tries, setTries] = useState(0);
  const [outcome, setOutcome] = useState<{ uri: string | null; online: boolean } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const settle = (uri: string | null): unknown => isCurrent && setOutcome({ uri, online });
    payFiles.save(id).then(settle, () => settle(null));
    return () => {
      isCurrent = false;
    };
  }, [payFiles, id, online, tries]);

  return {
    uri: outcome?.uri ?? null,
    progress: useStore(payFiles.store, ({ progress }) => progress[id]),
    failed: outcome?.uri === null && outcome.online === online,
    share: (fileName) => payFiles.share(id, fileName),
    async downloadAgain() {
      setOutcome(null);
      await payFiles.remove(id).catch(ignore);
      setTries((count) => count + 1);
    },
  };
}
