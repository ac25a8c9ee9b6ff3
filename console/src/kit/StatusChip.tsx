import { STATUS_LOOKS, STATUS_NAMES, type Status } from '@shiftlark/core/theme/statuses';
import {
  alertCircleOutline,
  banOutline,
  cafeOutline,
  calendarOutline,
  checkmarkCircleOutline,
  closeCircleOutline,
  cloudOfflineOutline,
  cloudUploadOutline,
  ellipseOutline,
  eyeOutline,
  hourglassOutline,
  paperPlaneOutline,
  playCircleOutline,
  shieldCheckmarkOutline,
  stopCircleOutline,
  timeOutline,
  warningOutline,
} from 'ionicons/icons';
import type { ReactElement } from 'react';
import { Chip, type ChipLook } from './Chip';
import type { IconSource } from './Icon';

const ICONS: Record<(typeof STATUS_LOOKS)[Status]['icon'], IconSource> = {
  'alert-circle': alertCircleOutline,
  ban: banOutline,
  cafe: cafeOutline,
  calendar: calendarOutline,
  'checkmark-circle': checkmarkCircleOutline,
  'close-circle': closeCircleOutline,
  'cloud-offline': cloudOfflineOutline,
  'cloud-upload': cloudUploadOutline,
  ellipse: ellipseOutline,
  eye: eyeOutline,
  hourglass: hourglassOutline,
  'paper-plane': paperPlaneOutline,
  'play-circle': playCircleOutline,
  'shield-checkmark': shieldCheckmarkOutline,
  'stop-circle': stopCircleOutline,
  time: timeOutline,
  warning: warningOutline,
};

export function statusLook(status: Status): ChipLook {
  const { tone, icon } = STATUS_LOOKS[status];
  return { tone, icon: ICONS[icon], label: STATUS_NAMES[status] };
}

/** A status as the phone shows it. */
export function StatusChip({
  status,
  label = STATUS_NAMES[status],
}: {
  status: Status;
  label?: string;
}): ReactElement {
  return <Chip {...statusLook(status)} label={label} />;
}
