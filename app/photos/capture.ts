import { LIMITS } from '@shiftlark/core/limits';
import { resizeFor } from '@shiftlark/core/team/photos';
import type { IssueForm } from '@shiftlark/core/team/schemas';
import type { WorkPhotoKind } from '@shiftlark/core/team/types';
import type { Instant } from '@shiftlark/core/time/types';
import { toInstant } from '@shiftlark/core/time/zone';
import type { Destination } from '../api/messages';
import type { Picture } from '../device';
import { storedRecord, type StoredRecord } from '../store/records';
import type { Session } from '../store/session';
import { ignore } from '../sync/flow';

/** A compressed picture that is not queued yet, with the id that it will be uploaded under. */
export interface Shot extends Picture {
  id: string;
  takenAt: Instant;
}

/** The screens that open the camera, with what each needs to be put back as it was. */
export type CameraScreens = {
  PhotoCapture: { shiftId: string; kind?: WorkPhotoKind; caption?: string };
  ReportIssue: { shiftId: string; form?: Partial<IssueForm>; shots?: Shot[] };
  Thread: Destination;
};

export type CameraOrigin = {
  [Screen in keyof CameraScreens]: { screen: Screen; params: CameraScreens[Screen] };
}[keyof CameraScreens];

type Tools = Pick<Session, 'device' | 'folder'> & { clock: Pick<Session['clock'], 'now'> };

function savedOrigin({ device, folder }: Tools): StoredRecord<CameraOrigin> {
  return storedRecord(device.storage, `${folder.cache}/camera-origin`);
}

async function compress({ device, clock }: Tools, picture: Picture): Promise<Shot> {
  const takenAt = toInstant(clock.now());
  const jpeg = await device.camera.toJpeg(picture, {
    resize: resizeFor(picture),
    quality: LIMITS.photoQuality,
  });
  return { ...jpeg, id: device.newId(), takenAt };
}

/** Null when the worker backs out. The origin is saved first, since Android may destroy the app meanwhile. */
export async function captureShot(tools: Tools, origin: CameraOrigin): Promise<Shot | null> {
  const record = savedOrigin(tools);
  await record.write(origin);
  try {
    const picture = await tools.device.camera.capture();
    return picture && (await compress(tools, picture));
  } finally {
    await record.clear().catch(ignore);
  }
}

/** Where the worker was, and what they took, if the app was destroyed while the camera was open. */
export async function recoverCapture(tools: Tools): Promise<{ origin: CameraOrigin; shot?: Shot } | null> {
  const record = savedOrigin(tools);
  const origin = await record.read();
  if (!origin) return null;
  await record.clear();
  const picture = await tools.device.camera.pendingCapture();
  return { origin, shot: picture ? await compress(tools, picture) : undefined };
}
