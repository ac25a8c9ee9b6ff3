import type { Context } from '../context';

export async function checkDatabase(ctx: Context): Promise<void> {
  await ctx.db.run('select 1');
}
