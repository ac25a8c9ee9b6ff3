import type { Period } from '@shiftlark/core/time/period';
import { download } from './download';

export function downloadShiftProof(shiftId: string): Promise<void> {
  return download(`/employer/shifts/${shiftId}/proof-of-work`);
}

export function downloadSiteProof(siteId: string, period: Period): Promise<void> {
  return download(`/employer/sites/${siteId}/proof-of-work`, period);
}
