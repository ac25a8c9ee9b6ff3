import { buffer } from 'node:stream/consumers';
import { paletteFor } from '@shiftlark/core/theme/palette';
import { formatDateRange } from '@shiftlark/core/time/format';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Context } from '../../context';
import { unavailable } from '../../http/errors';
import type { Download } from '../../http/route';
import { readLogo } from '../account/logo';
import { drawClosing, drawOpening } from './letterhead';
import type { Proof, ProofPhoto } from './proof';
import { Sheet } from './sheet';
import { drawShift } from './shift-section';

/** About 200 dots to the inch on the page, which keeps a month's report small enough to e-mail. */
const PHOTO_EDGE_PX = 720;
const PHOTO_QUALITY = 70;
const MOST_WAITING = 8;

/** A report is whole in memory before it is sent, so only two are made at once. */
const inTurn = pLimit(2);

async function draw(ctx: Context, sheet: Sheet, proof: Proof): Promise<void> {
  const loadPhoto = async ({ storageKey }: ProofPhoto): Promise<Buffer> =>
    sharp(await ctx.files.read(storageKey))
      .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: PHOTO_QUALITY })
      .toBuffer();

  drawOpening(sheet, proof, await readLogo(ctx, proof.workspace.id), ctx.now());
  for (const shift of proof.shifts)
    await drawShift({ sheet, shift, zone: proof.workspace.timezone, loadPhoto });
  await drawClosing(sheet, proof);
  sheet.doc.end();
}

async function render(ctx: Context, proof: Proof): Promise<Download> {
  const { workspace, site, from, to } = proof;
  const sheet = new Sheet(paletteFor('light', workspace.primaryColor), {
    Title: `Proof of work: ${site.name}, ${formatDateRange(from, to)}`,
    Author: workspace.name,
    CreationDate: ctx.now(),
  });
  const [content] = await Promise.all([buffer(sheet.doc), draw(ctx, sheet, proof)]);
  const siteWords =
    site.name
      .slice(0, 60)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const dates = from === to ? from : `${from}-to-${to}`;
  return {
    type: 'application/pdf',
    name: `${['proof-of-work', ...siteWords, dates].join('-')}.pdf`,
    content,
  };
}

export function makeProofPdf(ctx: Context, proof: Proof): Promise<Download> {
  if (inTurn.pendingCount >= MOST_WAITING)
    throw unavailable('reports_busy', 'Many reports are being made just now. Try again shortly.');
  return inTurn(render, ctx, proof);
}
