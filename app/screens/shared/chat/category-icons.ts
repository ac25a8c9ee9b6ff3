import type { IssueCategory } from '@shiftlark/core/team/types';
import type { IconName } from '../../../components/Icon';

export const CATEGORY_ICONS: Record<IssueCategory, IconName> = {
  damage: 'hammer',
  access: 'key',
  supplies: 'cube',
  safety: 'medkit',
  other: 'ellipsis-horizontal-circle',
};
