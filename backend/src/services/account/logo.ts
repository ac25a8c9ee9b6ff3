import sharp from 'sharp';
import type { Context } from '../../context';
import { decodeInTurn } from '../../files/decoding';
import { releasingFiles } from '../../files/removal';
import { unprocessable } from '../../http/errors';

const LOGO_EDGE_PX = 512;
const FORMATS = ['png', 'jpeg', 'webp'];

function refuse(): never {
  const message = 'That file cannot be read as a picture. Choose a PNG, JPEG or WebP.';
  throw unprocessable('not_an_image', message, { fields: { file: message } });
}

/** The logo is public, so it is drawn afresh: nothing that was hidden in the upload is served. */
async function redraw(path: string): Promise<Buffer> {
  const image = sharp(path, { limitInputPixels: false });
  const metadata = await image.metadata().catch(refuse);
  if (!FORMATS.includes(metadata.format)) refuse();
  image.autoOrient().resize(LOGO_EDGE_PX, LOGO_EDGE_PX, { fit: 'inside', withoutEnlargement: true });
  return decodeInTurn(metadata, () => image.png().toBuffer().catch(refuse));
}

/** Takes the path of a picture, or null for no logo. */
export async function setLogo(ctx: Context, workspaceId: string, path: string | null): Promise<void> {
  const key = path === null ? null : await ctx.files.save(workspaceId, await redraw(path));
  await releasingFiles(ctx, async (tx) => {
    const { oldKey } = await tx.db.one<{ oldKey: string | null }>(
      `update workspaces set logo_key = $2
       from (select logo_key from workspaces where id = $1 for no key update) earlier
       where id = $1 returning earlier.logo_key as "oldKey"`,
      [workspaceId, key],
    );
    tx.live.changed({ everyoneIn: workspaceId }, 'workspace', workspaceId);
    return oldKey ? [oldKey] : [];
  });
}

/** A PNG. */
export async function readLogo(ctx: Context, workspaceId: string): Promise<Buffer | null> {
  const workspace = await ctx.db.first<{ key: string | null }>(
    'select logo_key as key from workspaces where id = $1',
    [workspaceId],
  );
  return workspace?.key ? ctx.files.read(workspace.key) : null;
}
