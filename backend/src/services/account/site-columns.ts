/** Selects a `Site` from `sites s`. */
export const SITE_COLUMNS = `
  s.id, s.workspace_id as "workspaceId", s.name, s.address, s.lat, s.lng, s.radius_m as "radiusM",
  s.access_notes as "accessNotes"`;
