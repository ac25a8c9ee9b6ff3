import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfProps } from '../../../app/device';

async function openPages(
  uri: string,
  password: string | undefined,
  closed: AbortSignal,
): Promise<PDFPageProxy[]> {
  // Loaded first, it lets pdf.js work on the page's own thread, with no worker script to serve.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  const { getDocument } = await import('pdfjs-dist');
  const data = await (await fetch(uri, { signal: closed })).arrayBuffer();
  const task = getDocument({ data, password, isEvalSupported: false });
  closed.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

const isNamed = (error: unknown, name: string): boolean => error instanceof Error && error.name === name;

function Page({
  page,
  width,
  onError,
}: {
  page: PDFPageProxy;
  width: number;
  onError: () => void;
}): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const fail = useEffectEvent(onError);
  const natural = page.getViewport({ scale: 1 });
  const scale = (width * window.devicePixelRatio) / natural.width;

  useEffect(() => {
    const task = page.render({ canvas: canvas.current, viewport: page.getViewport({ scale }) });
    task.promise.catch((error: unknown) => {
      if (!isNamed(error, 'RenderingCancelledException')) fail();
    });
    return () => task.cancel();
  }, [page, scale]);

  return (
    <canvas
      ref={canvas}
      data-testid="pdf-page"
      width={Math.round(natural.width * scale)}
      height={Math.round(natural.height * scale)}
      style={{ display: 'block', width, marginBottom: 8 }}
    />
  );
}

export function PdfPages(props: PdfProps): ReactElement {
  const { uri, password, zoom } = props;
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const [width, setWidth] = useState(0);
  const show = useEffectEvent((opened: PDFPageProxy[]) => {
    setPages(opened);
    props.onLoad(opened.length);
  });
  const fail = useEffectEvent((error: unknown) =>
    props.onError(isNamed(error, 'PasswordException') ? 'password' : 'unreadable'),
  );

  useEffect(() => {
    const closing = new AbortController();
    openPages(uri, password, closing.signal).then(
      (opened) => closing.signal.aborted || show(opened),
      (error: unknown) => closing.signal.aborted || fail(error),
    );
    return () => closing.abort();
  }, [uri, password]);

  function reportPage({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const progress = scrollTop / Math.max(scrollHeight - clientHeight, 1);
    props.onPage(1 + Math.round(progress * (pages.length - 1)));
  }

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <div
        tabIndex={0}
        style={{
          position: 'absolute',
          inset: 0,
          overflow: 'auto',
          scrollbarWidth: zoom > 1 ? 'thin' : 'none',
        }}
        onScroll={({ currentTarget }) => reportPage(currentTarget)}
      >
        {width > 0 &&
          pages.map((page) => (
            <Page
              key={page.pageNumber}
              page={page}
              width={width * zoom}
              onError={() => props.onError('unreadable')}
            />
          ))}
      </div>
    </View>
  );
}
