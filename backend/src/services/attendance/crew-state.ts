/** Joins a query over `shifts s` to the two facts that core's `crewStatus` needs, as `crew.*`. */
export const CREW_STATE_JOIN = `
  cross join lateral (
    select count(first_in_at) > 0 as started, max(open_until) as open_until from attendance where shift_id = s.id
  ) crew`;
