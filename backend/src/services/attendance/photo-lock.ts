import type { Context } from '../../context';

/** Whether any timesheet with this shift has been approved, which locks its photos. */
export async function isShiftApproved(ctx: Context, shiftId: string): Promise<boolean> {
  return (
    (await ctx.db.first('select from approved_lines where shift_id = $1 limit 1', [shiftId])) !== undefined
  );
}
