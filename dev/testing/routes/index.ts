import type { Route } from '../../../backend/src/http/route';
import type { Client } from '../client';
import { employerSamples } from './employer-samples';
import type { Firm } from './firm';
import { isForEmployers, nameOf, type Sample } from './sample';
import { workerSamples } from './worker-samples';

export const samples = { ...workerSamples, ...employerSamples };

/** A request to the route that would succeed in this firm, with whatever it needs made first. */
export async function sampleFor(route: Route, firm: Firm): Promise<Sample & { by: Client }> {
  const make = samples[nameOf(route)];
  if (!make) throw new Error(`${nameOf(route)} needs a sample request in dev/testing/routes.`);
  const usual = isForEmployers(route) ? firm.admin : firm.amara;
  return { by: route.caller === 'anyone' ? firm.server.stranger : usual, ...(await make(firm)) };
}
