import { alertCircleOutline, lockClosedOutline } from 'ionicons/icons';
import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../kit/Button';
import { EmptyState } from '../../kit/EmptyState';
import { Loading } from '../../kit/QueryState';

const PAGES_SHOWN = 5;
const CANVAS_WIDTH_PX = 1200;

type Opened = { pages: PDFPageProxy[]; pageCount: number } | 'password' | 'unreadable';

async function openPdf(source: File | string, password: string, closed: AbortSignal): Promise<Opened> {
  // The legacy build is the one for any browser but the very latest.
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  GlobalWorkerOptions.workerSrc = new URL('pdfjs-dist/legacy/build/pdf.worker.min.mjs', import.meta.url).href;
  const content = typeof source === 'string' ? { url: source } : { data: await source.arrayBuffer() };
  closed.throwIfAborted();
  const task = getDocument({ ...content, password, isEvalSupported: false });
  closed.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;
  const shown = Array.from({ length: Math.min(pdf.numPages, PAGES_SHOWN) }, (_, index) =>
    pdf.getPage(index + 1),
  );
  return { pages: await Promise.all(shown), pageCount: pdf.numPages };
}

function PdfPage({ page, label }: { page: PDFPageProxy; label: string }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = CANVAS_WIDTH_PX / width;
  useEffect(() => {
    const task = page.render({ canvas: canvas.current, viewport: page.getViewport({ scale }) });
    // A drawing that is cancelled rejects. One that fails keeps what it has drawn.
    task.promise.catch(() => undefined);
    return () => task.cancel();
  }, [page, scale]);
  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label={label}
      width={CANVAS_WIDTH_PX}
      height={Math.round(height * scale)}
      className="w-full rounded bg-plate shadow-card"
    />
  );
}

function Unlock({ wasWrong, onTry }: { wasWrong: boolean; onTry: (password: string) => void }): ReactElement {
  const [typed, setTyped] = useState('');
  return (
    <EmptyState
      icon={lockClosedOutline}
      title={wasWrong ? 'That password did not open it' : 'This PDF has a password'}
      hint="The app asks its reader for it. Type it here only if you want to look inside."
      action={
        <>
          <input
            type="password"
            aria-label="The PDF’s password"
            autoComplete="off"
            className="input w-44 bg-card"
            value={typed}
            onChange={({ target }) => setTyped(target.value)}
            onKeyDown={(event) => {
              if (event.key !== 'Enter') return;
              // Inside the upload form, Enter would issue the document.
              event.preventDefault();
              onTry(typed);
            }}
          />
          <Button label="Open" onClick={() => onTry(typed)} />
        </>
      }
    />
  );
}

/** The first pages of a chosen file, or of the PDF at an address. */
export function PdfPreview({ source }: { source: File | string }): ReactElement {
  const [attempt, setAttempt] = useState({ source, password: '' });
  const [result, setResult] = useState<{ source: File | string; opened: Opened }>();
  const password = attempt.source === source ? attempt.password : '';
  const opened = result?.source === source ? result.opened : undefined;

  useEffect(() => {
    const closing = new AbortController();
    void openPdf(source, password, closing.signal)
      .catch((error: unknown): Opened =>
        error instanceof Error && error.name === 'PasswordException' ? 'password' : 'unreadable',
      )
      .then((pdf) => closing.signal.aborted || setResult({ source, opened: pdf }));
    return () => closing.abort();
  }, [source, password]);

  return (
    <div className="flex min-h-64 flex-col justify-center gap-3 rounded-xl bg-page p-3">
      {opened === undefined && <Loading />}
      {opened === 'password' && (
        <Unlock wasWrong={password !== ''} onTry={(typed) => setAttempt({ source, password: typed })} />
      )}
      {opened === 'unreadable' && (
        <EmptyState icon={alertCircleOutline} title="This cannot be shown as a PDF" />
      )}
      {typeof opened === 'object' && (
        <>
          {opened.pages.map((page) => (
            <PdfPage
              key={page.pageNumber}
              page={page}
              label={`Page ${page.pageNumber} of ${opened.pageCount}`}
            />
          ))}
          {opened.pageCount > PAGES_SHOWN && (
            <p className="text-center text-caption text-secondary">
              The first {PAGES_SHOWN} of {opened.pageCount} pages
            </p>
          )}
        </>
      )}
    </div>
  );
}
