import { randomUUID } from 'node:crypto';
import { siteSchema } from '@shiftlark/core/account/schemas';
import { oneLine, parseDegrees, parseMetres } from '@shiftlark/core/imports/cells';
import { nameKey } from '@shiftlark/core/imports/names';
import type { Site } from '@shiftlark/core/rota/types';
import { getWorkspace } from '../account/workspaces';
import { inChunks, paced } from '../chunks';
import { lockRota } from '../rota/plans';
import { readSites } from './directory';
import { keepOnce, outcomeOf, type Entry, type Importer } from './importer';

interface SiteEntry extends Entry {
  site: Site;
}

const COLUMN_OF_FIELD = { lat: 'latitude', lng: 'longitude', radiusM: 'radius', accessNotes: 'access notes' };

function keyOf({ name, address }: Pick<Site, 'name' | 'address'>): string {
  return `${nameKey(name)},${nameKey(address)}`;
}

function valuesOf(site: Site): Record<string, unknown> {
  return { latitude: site.lat, longitude: site.lng, radius: site.radiusM, 'access notes': site.accessNotes };
}

export const siteImporter: Importer<'sites', SiteEntry> = {
  lock: lockRota,

  async plan(tx, { workspaceId, rows, problems }) {
    const { geofenceDefaultM } = await getWorkspace(tx, workspaceId);
    const storedSites = new Map<string, Site>();
    for await (const site of paced(await readSites(tx, workspaceId))) storedSites.set(keyOf(site), site);

    const entries = new Map<string, SiteEntry>();
    for await (const { row, cells } of paced(rows)) {
      // What cannot be read as a number goes on as text, for the schema to refuse in its own words.
      const given = problems.check(row, COLUMN_OF_FIELD, siteSchema, {
        name: oneLine(cells.name),
        address: oneLine(cells.address.replace(/,?\n/g, ', ')),
        lat: cells.latitude ? (parseDegrees(cells.latitude, 'NS') ?? cells.latitude) : undefined,
        lng: cells.longitude ? (parseDegrees(cells.longitude, 'EW') ?? cells.longitude) : undefined,
        radiusM: cells.radius ? (parseMetres(cells.radius) ?? cells.radius) : undefined,
        accessNotes: cells['access notes'],
      });
      if (!given) continue;
      const key = keyOf(given);
      const stored = storedSites.get(key);
      const site: Site = {
        id: stored?.id ?? randomUUID(),
        workspaceId,
        name: stored?.name ?? given.name,
        address: stored?.address ?? given.address,
        lat: given.lat,
        lng: given.lng,
        radiusM: given.radiusM ?? stored?.radiusM ?? geofenceDefaultM,
        accessNotes: given.accessNotes || (stored?.accessNotes ?? ''),
      };
      const entry = { row, site, outcome: outcomeOf(stored, site, valuesOf) };
      keepOnce(entries, key, entry, problems, 'name and address', (each) => valuesOf(each.site));
    }
    return [...entries.values()];
  },

  show: ({ site }) => [
    site.name,
    site.address,
    site.lat.toFixed(6),
    site.lng.toFixed(6),
    `${site.radiusM} m`,
    site.accessNotes,
  ],

  async save(tx, workspaceId, entries) {
    for await (const sites of inChunks(entries.map(({ site }) => site))) {
      await tx.db.run(
        `insert into sites (workspace_id, id, name, address, lat, lng, radius_m, access_notes)
         select $2, * from json_to_recordset($1)
           as site(id uuid, name text, address text, lat float8, lng float8, "radiusM" int, "accessNotes" text)
         on conflict (id) do update set
           lat = excluded.lat, lng = excluded.lng, radius_m = excluded.radius_m, access_notes = excluded.access_notes`,
        [JSON.stringify(sites), workspaceId],
      );
    }
    const reachesPhones = entries.some(({ outcome }) => outcome === 'updated');
    tx.live.changed(reachesPhones ? { everyoneIn: workspaceId } : { adminsOf: workspaceId }, 'site', null);
  },
};
