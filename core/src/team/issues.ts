import { ISSUE_STATUSES, type IssueCategory, type IssueStatus } from './types';

/** An issue never goes back, so an acknowledgement that was queued offline cannot reopen a resolved one. */
export function movesForward(from: IssueStatus, to: IssueStatus): boolean {
  return ISSUE_STATUSES.indexOf(to) > ISSUE_STATUSES.indexOf(from);
}

export const ISSUE_CATEGORY_NAMES: Record<IssueCategory, string> = {
  damage: 'Damage',
  access: 'Access',
  supplies: 'Supplies',
  safety: 'Safety',
  other: 'Other',
};
