import clsx from 'clsx';
import { closeOutline } from 'ionicons/icons';
import { useId, type ReactElement, type ReactNode } from 'react';
import { IconButton } from './Button';
import { useCloseGuard } from './LeaveGuard';
import { Modal } from './Modal';

export interface DrawerProps {
  title: string;
  subtitle?: ReactNode;
  footer?: ReactNode;
  wide?: boolean;
  /** Closing asks first while this is true. */
  dirty?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Drawer({
  title,
  subtitle,
  footer,
  wide,
  dirty = false,
  onClose,
  children,
}: DrawerProps): ReactElement {
  const titleId = useId();
  const { requestClose, guard } = useCloseGuard(dirty, onClose);
  return (
    <>
      {guard}
      <Modal labelledBy={titleId} placement="side" onDismiss={requestClose}>
        <div
          className={clsx(
            'flex max-w-full flex-col bg-card shadow-2xl motion-safe:animate-slide short:scroll-pb-20 short:overflow-y-auto',
            wide ? 'w-[52rem]' : 'w-[30rem]',
          )}
        >
          <div className="flex items-start justify-between gap-3 border-b py-4 pl-6 pr-4">
            <div className="min-w-0 self-center">
              <h2 id={titleId} className="line-clamp-2 text-xl font-bold">
                {title}
              </h2>
              {subtitle && <p className="mt-0.5 text-secondary">{subtitle}</p>}
            </div>
            <IconButton label="Close" icon={closeOutline} onClick={requestClose} />
          </div>
          <div
            tabIndex={0}
            className="flex-1 overflow-y-auto overscroll-contain focus-visible:-outline-offset-2 short:flex-[1_0_auto] short:overflow-visible"
          >
            <div className="flex flex-col gap-6 p-6">{children}</div>
          </div>
          {footer && (
            <div className="flex flex-wrap items-center justify-end gap-2 border-t bg-card px-6 py-4 short:sticky short:bottom-0 short:py-2">
              {footer}
            </div>
          )}
        </div>
      </Modal>
    </>
  );
}
