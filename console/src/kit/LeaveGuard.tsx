import { useState, type ReactElement, type ReactNode } from 'react';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';
import { useUnsavedWork } from '../api/unsaved-work';
import { Button } from './Button';
import { Dialog } from './Dialog';

function DiscardDialog({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }): ReactElement {
  return (
    <Dialog
      title="Discard your changes?"
      onClose={onKeep}
      footer={
        <>
          <Button label="Keep editing" onClick={onKeep} />
          <Button label="Discard" variant="danger" onClick={onDiscard} />
        </>
      }
    >
      <p>What you entered has not been saved.</p>
    </Dialog>
  );
}

function askBeforeUnload(event: BeforeUnloadEvent): void {
  event.preventDefault();
}

/** While mounted, asks before Back, a link to another page, a reload or closing the tab. */
export function LeaveGuard(): ReactElement | null {
  useBeforeUnload(askBeforeUnload);
  useUnsavedWork();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      historyAction === NavigationType.Pop || currentLocation.pathname !== nextLocation.pathname,
  );
  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onKeep={() => blocker.reset()} onDiscard={() => blocker.proceed()} />;
}

/** For a modal with unsaved text: call `requestClose` in place of `onClose`, and render `guard` just before it. */
export function useCloseGuard(
  dirty: boolean,
  onClose: () => void,
): { requestClose: () => void; guard: ReactNode } {
  const [asking, setAsking] = useState(false);
  return {
    requestClose: () => (dirty ? setAsking(true) : onClose()),
    guard: dirty && (
      <>
        <LeaveGuard />
        {asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={() => onClose()} />}
      </>
    ),
  };
}
