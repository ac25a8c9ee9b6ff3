import { ISSUE_CATEGORY_NAMES, movesForward } from '@shiftlark/core/team/issues';
import { ISSUE_STEPS, type Issue, type IssueStep } from '@shiftlark/core/team/types';
import { statusOfIssue } from '@shiftlark/core/theme/statuses';
import { checkmarkOutline, eyeOutline } from 'ionicons/icons';
import type { ReactElement } from 'react';
import { useAdvanceIssue } from '../../api/issues';
import { formatAgo } from '../../format';
import { useNow } from '../../hooks/use-now';
import { Button } from '../../kit/Button';
import { StatusChip } from '../../kit/StatusChip';
import { toast, toastError } from '../../kit/Toasts';
import { PhotoLink } from './PhotoGrid';

const STEP_LOOKS = {
  acknowledged: { label: 'Acknowledge', icon: eyeOutline },
  resolved: { label: 'Resolve', icon: checkmarkOutline },
};

export function IssueCard({ issue, onOpenShift }: { issue: Issue; onOpenShift?: () => void }): ReactElement {
  const nowMs = useNow();
  const advance = useAdvanceIssue(issue.id);
  const steps = ISSUE_STEPS.filter((step) => movesForward(issue.status, step));
  const stepTo = (step: IssueStep): { busy: boolean; onClick: () => void } => ({
    busy: advance.isPending && advance.variables === step,
    onClick: () =>
      void advance
        .mutateAsync(step)
        .then(() => toast(`${issue.reporterName} will see that it is ${step}`), toastError),
  });
  return (
    <article
      aria-label={`${ISSUE_CATEGORY_NAMES[issue.category]} at ${issue.siteName}`}
      className="flex min-w-0 flex-col gap-2 rounded-xl border p-4"
    >
      <div className="flex items-start justify-between gap-3">
        <p className="min-w-0 font-semibold">
          {ISSUE_CATEGORY_NAMES[issue.category]}
          {onOpenShift && (
            <>
              {' at '}
              <button type="button" className="link text-left font-semibold" onClick={onOpenShift}>
                {issue.siteName}
              </button>
            </>
          )}
        </p>
        <span className="shrink-0">
          <StatusChip status={statusOfIssue(issue.status)} />
        </span>
      </div>
      <p className="whitespace-pre-line">{issue.description}</p>
      {issue.photos.length > 0 && (
        <div className="grid grid-cols-[repeat(auto-fill,3.5rem)] gap-2">
          {issue.photos.map((photo) => (
            <PhotoLink key={photo.id} photo={photo} />
          ))}
        </div>
      )}
      <p className="text-caption text-secondary">
        {issue.reporterName}, {formatAgo(issue.createdAt, nowMs)}
      </p>
      {steps.length > 0 && (
        <div className="mt-auto flex flex-wrap gap-2 pt-1">
          {steps.map((step) => (
            <Button key={step} size="small" {...STEP_LOOKS[step]} {...stepTo(step)} />
          ))}
        </div>
      )}
    </article>
  );
}
