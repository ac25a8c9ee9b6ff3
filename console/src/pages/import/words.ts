import type { ImportKind, ImportOutcome } from '@shiftlark/core/imports/types';
import { addCircleOutline, createOutline, removeCircleOutline } from 'ionicons/icons';
import type { ChipLook } from '../../kit/Chip';

export const KINDS: Record<ImportKind, { label: string; one: string; page: string; pageLabel: string }> = {
  people: { label: 'People', one: 'person', page: '/people', pageLabel: 'See people' },
  sites: { label: 'Sites', one: 'site', page: '/sites', pageLabel: 'See sites' },
  shifts: { label: 'Shifts', one: 'shift', page: '/rota', pageLabel: 'See the rota' },
};

export const OUTCOME_LOOKS: Record<ImportOutcome, ChipLook> = {
  created: { tone: 'good', icon: addCircleOutline, label: 'New' },
  updated: { tone: 'info', icon: createOutline, label: 'Changed' },
  unchanged: { tone: 'idle', icon: removeCircleOutline, label: 'Already here' },
};
