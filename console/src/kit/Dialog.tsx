import { useId, type ReactElement, type ReactNode } from 'react';
import { Modal } from './Modal';

interface DialogProps {
  title: string;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function Dialog({ title, footer, onClose, children }: DialogProps): ReactElement {
  const titleId = useId();
  return (
    <Modal labelledBy={titleId} placement="centre" onDismiss={onClose}>
      <div className="max-h-full w-[30rem] overflow-y-auto rounded-2xl border bg-card shadow-2xl motion-safe:animate-rise">
        <h2 id={titleId} className="px-6 pb-3 pt-6 text-xl font-bold short:pt-4">
          {title}
        </h2>
        <div className="flex flex-col gap-4 px-6 pb-1 text-label">{children}</div>
        <div className="sticky bottom-0 flex flex-wrap justify-end gap-2 bg-card px-6 pb-6 pt-5 short:py-3">
          {footer}
        </div>
      </div>
    </Modal>
  );
}
