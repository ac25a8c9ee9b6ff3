import clsx from 'clsx';
import { alertCircleOutline, checkmarkCircleOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { create } from 'zustand';
import { errorMessage } from '../api/errors';
import { Icon } from './Icon';
import { useModals } from './Modal';

const SHOWN_MS = { good: 5000, bad: 10_000 };

interface Toast {
  text: string;
  tone: keyof typeof SHOWN_MS;
}

const useToast = create<{ shown: Toast | null }>(() => ({ shown: null }));

function show(next: Toast): void {
  useToast.setState({ shown: next });
  setTimeout(
    () => useToast.setState(({ shown }) => ({ shown: shown === next ? null : shown })),
    SHOWN_MS[next.tone],
  );
}

export function toast(text: string): void {
  show({ text, tone: 'good' });
}

export function toastProblem(text: string): void {
  show({ text, tone: 'bad' });
}

export function toastError(error: unknown): void {
  toastProblem(errorMessage(error));
}

export function Toasts(): ReactElement {
  const shown = useToast((state) => state.shown);
  // Everything outside an open modal is covered, and silent to screen readers.
  const host = useModals((state) => state.open.at(-1)) ?? document.body;
  return createPortal(
    <div role="status" className="pointer-events-none fixed inset-x-0 top-4 z-50 flex justify-center px-6">
      {shown && (
        <p
          key={shown.text}
          className={clsx(
            'flex max-w-lg gap-2.5 rounded-xl px-4 py-3 font-medium text-on-fill shadow-xl motion-safe:animate-rise',
            shown.tone === 'good' ? 'bg-good' : 'bg-bad',
          )}
        >
          <Icon icon={shown.tone === 'good' ? checkmarkCircleOutline : alertCircleOutline} size={20} />
          {shown.text}
        </p>
      )}
    </div>,
    host,
  );
}
