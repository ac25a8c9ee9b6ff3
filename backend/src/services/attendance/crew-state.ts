import { epochMs } from '../../db/sql';

/** Joins a query over `shifts s` to the two facts that core's `crewStatus` needs, as `crew.*`. */
export const CREW_STATE_JOIN = `
  cross join lateral (
    select count(first_in_at) > 0 as started, max(open_until) as open_until from attendance where shift_id = s.id
  ) crew`;

/** Core's `CrewState`, from `shifts s` and `CREW_STATE_JOIN`. */
export const CREW_STATE_COLUMNS = `
  s.cancelled_at is not null as cancelled, ${epochMs('s.ends_at')} as "endMs",
  crew.started, ${epochMs('crew.open_until')} as "openUntilMs"`;
