import { useCallback, useMemo } from 'react';
import type { Shift } from '@shiftlark/core/rota/types';
import type { IssueForm } from '@shiftlark/core/team/schemas';
import type { Colleague, Issue, IssueStep } from '@shiftlark/core/team/types';
import { issueStatusWrite, issueWrite } from '../outbox/team-writes';
import type { Shot } from '../photos/capture';
import { issueRecipientQuery } from '../sync/team-queries';
import { overlayIssue, type IssueView, type PendingEdits } from './chat-overlay';
import { usePages, useQueued, useSaved, useStamp, useWrite, type LoadedPages } from './hooks';
import { usePendingPhotos, useQueuePhoto } from './photos';

const ISSUES_PER_PAGE = 25;

export function usePendingEdits(): PendingEdits {
  const photos = usePendingPhotos();
  const steps = useQueued(issueStatusWrite);
  return useMemo(
    () => ({ photos, steps: steps.flatMap(({ state, payload }) => (state === 'failed' ? [] : payload)) }),
    [photos, steps],
  );
}

/** The issues that this person reported or handles, the unresolved ones first. */
export function useIssues(): LoadedPages<IssueView> {
  const edits = usePendingEdits();
  const pages = usePages<Issue>({
    key: ['issues'],
    changedBy: [{ resource: 'issue', id: null }],
    path: '/issues',
    params: { limit: ISSUES_PER_PAGE },
  });
  const data = useMemo(() => pages.data?.map((issue) => overlayIssue(issue, edits)), [pages.data, edits]);
  return { ...pages, data };
}

export function useIssueRecipient(): Colleague | undefined {
  return useSaved(issueRecipientQuery).data;
}

export function useReportIssue(): (shift: Shift, form: IssueForm, shots: Shot[]) => Promise<void> {
  const recipient = useIssueRecipient();
  const queuePhoto = useQueuePhoto();
  const queue = useWrite(issueWrite);
  const stamp = useStamp();
  return useCallback(
    async ({ id: shiftId, site }, form, shots) => {
      for (const shot of shots) await queuePhoto(shot, { kind: 'issue', shiftId });
      const photoIds = shots.map(({ id }) => id);
      await queue({
        ...stamp(),
        ...form,
        shiftId,
        photoIds,
        siteId: site.id,
        siteName: site.name,
        recipient,
      });
    },
    [queue, queuePhoto, recipient, stamp],
  );
}

export function useAdvanceIssue(): (issue: IssueView, status: IssueStep) => Promise<void> {
  const queue = useWrite(issueStatusWrite);
  const stamp = useStamp();
  return useCallback(
    ({ id: issueId, threadId }, status) => queue({ id: stamp().id, issueId, threadId, status }),
    [queue, stamp],
  );
}
