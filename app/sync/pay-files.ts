import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PayDocument } from '@shiftlark/core/pay/types';
import type { Cache } from './cache';
import { ignore } from './flow';
import type { PrefetchTools } from './prefetches';
import { defineQuery } from './queries';

/** A landlord or a lender asks for the last three months, or the last six weeks. */
const SAVED_AHEAD = 6;

export const payDocumentsQuery = defineQuery({
  key: ['pay-documents'],
  changedBy: [{ resource: 'pay_document', id: null }],
  fetch: (api) => api.getAll<PayDocument>('/pay-documents', { limit: 1000 }),
});

interface PayFilesState {
  savedIds: string[];
  /** How far each download has got, from 0 to 1. */
  progress: Record<string, number>;
}

/** The PDFs on the phone, by their documents' ids. They are in the folder that sign-out removes. */
interface PayFiles {
  store: StoreApi<PayFilesState>;
  /** Gives the PDF's address, downloading it unless it is saved. */
  save(id: string): Promise<string>;
  remove(id: string): Promise<void>;
  share(id: string, fileName: string): Promise<void>;
  /** Reads which PDFs are saved into the store. */
  takeStock(): Promise<string[]>;
}

function createPayFiles({ api, device: { files }, folder }: PrefetchTools): PayFiles {
  const home = `${folder.cache}/pay`;
  const nameOf = (id: string): string => `${home}/${id}.pdf`;
  const store = createStore<PayFilesState>(() => ({ savedIds: [], progress: {} }));
  const underWay = new Map<string, Promise<string>>();

  async function takeStock(): Promise<string[]> {
    const savedIds = (await files.list(home)).map((name) => name.replace(/\.pdf$/, ''));
    store.setState({ savedIds });
    return savedIds;
  }

  async function fetchUnlessSaved(id: string): Promise<string> {
    if (!(await files.uriOf(nameOf(id)))) {
      const onProgress = (fraction: number): void =>
        store.setState(({ progress }) => ({ progress: { ...progress, [id]: fraction } }));
      onProgress(0);
      await api.download(`/pay-documents/${id}/file`, nameOf(id), onProgress);
      await takeStock();
    }
    const uri = await files.uriOf(nameOf(id));
    if (!uri) throw new Error('The PDF was removed as it arrived.');
    return uri;
  }

  return {
    store,
    takeStock,
    share: (id, fileName) => files.sharePdf(nameOf(id), fileName),

    save(id) {
      const saving = underWay.get(id) ?? fetchUnlessSaved(id).finally(() => underWay.delete(id));
      underWay.set(id, saving);
      return saving;
    },

    async remove(id) {
      await files.remove(nameOf(id));
      await takeStock();
    },
  };
}

const bySession = new WeakMap<Cache, PayFiles>();

/** The sync and the screens share one, so that a PDF is never downloaded twice at once. */
export function payFilesOf(session: PrefetchTools): PayFiles {
  const payFiles = bySession.get(session.cache) ?? createPayFiles(session);
  bySession.set(session.cache, payFiles);
  return payFiles;
}

/** Removes the PDFs that were withdrawn, and saves the newest before anyone opens them. */
export async function prefetchPay(tools: PrefetchTools): Promise<void> {
  const payFiles = payFilesOf(tools);
  const savedIds = await payFiles.takeStock();
  const documents = await tools.cache.fetch(payDocumentsQuery);
  const withdrawnIds = savedIds.filter((id) => !documents.some((document) => document.id === id));
  for (const id of withdrawnIds) await payFiles.remove(id);

  const newest = [...documents].sort((a, b) => Date.parse(b.issuedAt) - Date.parse(a.issuedAt));
  for (const { id } of newest.slice(0, SAVED_AHEAD)) await payFiles.save(id).catch(ignore);
}
