import { randomUUID } from 'node:crypto';
import { constants, deflateRawSync } from 'node:zlib';
import { LIMITS, MB } from '@shiftlark/core/limits';
import { unzipSync, zipSync } from 'fflate';
import type { Client, Reply } from '../client';
import { issuePayslip } from '../pay';
import { claimingSize, sendPhoto } from '../photos';
import { workbook } from '../workbook';

const UNPACKED_MB = 3000;
/** Within an entry of a ZIP's central directory. */
const [METHOD_AT, UNPACKED_SIZE_AT] = [10, 24];
const DEFLATE = 8;

/** Some 3 MB, with a sheet that really does unpack to 3 GB, whatever size it declares. */
function swollenWorkbook(declaredBytes: number): Buffer {
  const block = deflateRawSync(Buffer.alloc(MB, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const sheet = Buffer.concat([...Array<Buffer>(UNPACKED_MB).fill(block), deflateRawSync('')]);
  const parts = { ...unzipSync(workbook({ Sites: [] })), 'xl/worksheets/sheet0.xml': sheet };
  const zip = Buffer.from(zipSync(parts, { level: 0 }));
  const entry = zip.lastIndexOf('PK\x01\x02');
  zip.writeUInt16LE(DEFLATE, entry + METHOD_AT);
  zip.writeUInt32LE(declaredBytes, entry + UNPACKED_SIZE_AT);
  return zip;
}

interface Callers {
  office: Client;
  worker: Client;
  userId: string;
  shiftId: string;
}

/** A request past each of the API's limits, ready to send. */
export async function pastTheLimits({
  office,
  worker,
  userId,
  shiftId,
}: Callers): Promise<Record<string, () => Promise<Reply<unknown>>>> {
  const importing = (content: string | Buffer) => () =>
    office.upload('/employer/imports/sites', {}, { content });
  const point = { at: new Date().toISOString(), lat: 53, lng: -2, accuracyM: 10 };
  const points = Array.from({ length: LIMITS.routePointsPerBatch + 1 }, () => ({
    ...point,
    id: randomUUID(),
  }));
  const vast = await claimingSize(7100, 7100);
  const rows = 'A,B,1,1\n'.repeat(LIMITS.importRows + 1);

  return {
    'JSON over 256 KB': () => worker.post('/clock-events', { id: 'x'.repeat(LIMITS.jsonBytes) }),
    '501 route points': () => worker.post('/route-points', { id: randomUUID(), shiftId, points }),
    'A photo over 15 MB': () => sendPhoto(worker, { shiftId }, Buffer.alloc(LIMITS.photoBytes + 1)),
    'A photo over 50 megapixels': () => sendPhoto(worker, { shiftId }, vast),
    'A PDF over 20 MB': () => issuePayslip(office, { id: userId }, {}, Buffer.alloc(LIMITS.pdfBytes + 1)),
    'An import over 10 MB': importing(Buffer.alloc(LIMITS.importBytes + 1, 'a')),
    'An import of 50,001 rows': importing(`name,address,latitude,longitude\n${rows}`),
    'A workbook of 50,001 rows': importing(
      workbook({
        Sites: [
          ['name', 'address', 'latitude', 'longitude'],
          ...Array<string[]>(LIMITS.importRows + 1).fill(['A', 'B', '1', '1']),
        ],
      }),
    ),
    'A workbook that unpacks to 3 GB': importing(swollenWorkbook(UNPACKED_MB * MB)),
    'The same, declaring 1 KB': importing(swollenWorkbook(1024)),
  };
}
