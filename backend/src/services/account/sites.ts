import type { EmployerSite } from '@shiftlark/core/account/employer-types';
import type { SiteInput, SitePatch } from '@shiftlark/core/account/schemas';
import type { Page } from '@shiftlark/core/http';
import { LONGEST_SHIFT_MS } from '@shiftlark/core/rota/plan';
import type { Context } from '../../context';
import { patchRow } from '../../db/patch';
import { containing, fitsSearch } from '../../db/search';
import { notFound } from '../../http/errors';
import { nameCursor, readCursor, toPage, type PageQuery } from '../../http/paging';
import { EMPLOYER_SITE_COLUMNS } from './site-columns';
import { getWorkspace } from './workspaces';

async function defaultRadiusM(ctx: Context, workspaceId: string): Promise<number> {
  return (await getWorkspace(ctx, workspaceId)).geofenceDefaultM;
}

export async function listSites(
  ctx: Context,
  workspaceId: string,
  query: PageQuery & { search?: string },
): Promise<Page<EmployerSite>> {
  const after = readCursor(query.cursor, nameCursor);
  const sites = await ctx.db.rows<EmployerSite>(
    `select ${EMPLOYER_SITE_COLUMNS} from sites s
     where s.workspace_id = $1 and ($2::text is null or ${fitsSearch('$2', 's.name', 's.address')})
       and ($3::text is null or (lower(s.name), s.id) > (lower($3), $4))
     order by lower(s.name), s.id limit $5`,
    [workspaceId, query.search ? containing(query.search) : null, after?.name, after?.id, query.limit + 1],
  );
  return toPage(sites, query.limit, ({ name, id }) => ({ name, id }));
}

export async function getSite(ctx: Context, workspaceId: string, siteId: string): Promise<EmployerSite> {
  const site = await ctx.db.first<EmployerSite>(
    `select ${EMPLOYER_SITE_COLUMNS} from sites s where s.workspace_id = $1 and s.id = $2`,
    [workspaceId, siteId],
  );
  if (!site) throw notFound('site');
  return site;
}

export async function createSite(ctx: Context, workspaceId: string, input: SiteInput): Promise<EmployerSite> {
  const { name, address, lat, lng, accessNotes = '', taskTitles = [] } = input;
  const radiusM = input.radiusM ?? (await defaultRadiusM(ctx, workspaceId));
  const site = await ctx.db.one<EmployerSite>(
    `insert into sites as s (workspace_id, name, address, lat, lng, radius_m, access_notes, task_titles)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning ${EMPLOYER_SITE_COLUMNS}`,
    [workspaceId, name, address, lat, lng, radiusM, accessNotes, taskTitles],
  );
  ctx.live.changed({ adminsOf: workspaceId }, 'site', site.id);
  return site;
}

/** Those whose phones hold the site inside a shift that is under way or still to come. */
async function findCrews(ctx: Context, workspaceId: string, siteId: string): Promise<string[]> {
  const crews = await ctx.db.rows<{ userId: string }>(
    `select distinct a.user_id as "userId" from shifts s join shift_assignments a on a.shift_id = s.id
     where s.workspace_id = $1 and s.site_id = $2 and s.starts_at > $3 and a.removed_at is null`,
    [workspaceId, siteId, new Date(ctx.now().getTime() - LONGEST_SHIFT_MS)],
  );
  return crews.map(({ userId }) => userId);
}

export function updateSite(
  ctx: Context,
  workspaceId: string,
  siteId: string,
  patch: SitePatch,
): Promise<EmployerSite> {
  return ctx.transaction(async (tx) => {
    await getSite(tx, workspaceId, siteId);
    await patchRow(tx.db, 'sites', siteId, {
      name: patch.name,
      address: patch.address,
      lat: patch.lat,
      lng: patch.lng,
      radius_m: patch.radiusM === null ? await defaultRadiusM(tx, workspaceId) : patch.radiusM,
      access_notes: patch.accessNotes,
      task_titles: patch.taskTitles,
    });
    const users = await findCrews(tx, workspaceId, siteId);
    tx.live.changed({ users, adminsOf: workspaceId }, 'site', siteId);
    return getSite(tx, workspaceId, siteId);
  });
}
