import clsx from 'clsx';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { create } from 'zustand';

/** The open modals, the topmost last. */
export const useModals = create<{ open: HTMLDialogElement[] }>(() => ({ open: [] }));

const PLACEMENTS = {
  side: 'justify-end',
  centre: 'items-center justify-center p-4 short:py-2',
  cover: '*:flex-1 *:overflow-y-auto',
};

interface ModalProps {
  labelledBy: string;
  placement: keyof typeof PLACEMENTS;
  onDismiss: () => void;
  children: ReactNode;
}

/** The browser's own modal dialog, which holds the focus inside and gives it back on closing. */
export function Modal({ labelledBy, placement, onDismiss, children }: ModalProps): ReactElement {
  const ref = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const dialog = ref.current;
    if (!dialog) return;
    dialog.showModal();
    dialog.querySelector<HTMLElement>('form .input:enabled')?.focus();
    useModals.setState(({ open }) => ({ open: [...open, dialog] }));
    return () => {
      dialog.close();
      useModals.setState(({ open }) => ({ open: open.filter((other) => other !== dialog) }));
      // What opened the dialog may be gone, as with a row that was just decided.
      queueMicrotask(() => {
        if (document.activeElement === document.body)
          document.querySelector('main')?.focus({ preventScroll: true });
      });
    };
  }, []);

  return createPortal(
    <dialog
      ref={ref}
      aria-labelledby={labelledBy}
      // Escape is taken as a key because a page may refuse the browser's own `cancel` only once in a row.
      onKeyDown={(event) => {
        if (event.key !== 'Escape' || event.defaultPrevented) return;
        event.preventDefault();
        onDismiss();
      }}
      onCancel={(event) => {
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onDismiss();
      }}
      onMouseDown={(event) => {
        if (event.target !== event.currentTarget) return;
        event.preventDefault();
        onDismiss();
      }}
      className={clsx(
        'fixed inset-0 m-0 size-full max-h-none max-w-none overflow-clip bg-transparent text-text backdrop:bg-scrim/40 open:flex',
        PLACEMENTS[placement],
      )}
    >
      {children}
    </dialog>,
    document.body,
  );
}
