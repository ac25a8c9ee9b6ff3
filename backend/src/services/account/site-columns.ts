/** Selects a `Site` from `sites s`. */
export const SITE_COLUMNS = `
  s.id, s.workspace_id as "workspaceId", s.name, s.address, s.lat, s.lng, s.radius_m as "radiusM",
  s.access_notes as "accessNotes"`;

export const EMPLOYER_SITE_COLUMNS = `${SITE_COLUMNS}, s.task_titles as "taskTitles"`;
