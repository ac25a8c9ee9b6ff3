import type { Route } from '../../../backend/src/http/route';
import type { Attachment, Client, Reply } from '../client';
import type { Firm } from './firm';

type Values = Record<string, unknown>;

/** A request that succeeds. */
export interface Sample {
  /** Unless given: the administrator under /employer, and Amara elsewhere. */
  by?: Client;
  params?: Values;
  query?: Values;
  body?: Values;
  files?: Attachment[];
  headers?: Record<string, string>;
  /** Its file names the firm's people. */
  namesPeople?: true;
  /** Colleagues may learn from it that Amara works here. */
  listsColleagues?: true;
  /** The fields in which an unknown id is passed over and not refused: filters, batches, items yet to arrive. */
  passesOver?: string[];
}

/** By method and declared path, as in `GET /shifts/:id`. */
export type Samples = Record<string, (firm: Firm) => Sample | Promise<Sample>>;

export const nameOf = ({ method, path }: Route): string => `${method.toUpperCase()} ${path}`;

export const isForEmployers = ({ path }: Route): boolean => path.startsWith('/employer/');

/** An address or a form holds only text. */
function asText(values: Values = {}): Record<string, string> {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return Object.fromEntries(
    given.map(([name, value]) => [name, typeof value === 'string' ? value : JSON.stringify(value)]),
  );
}

export function sendSample(client: Client, route: Route, sample: Sample): Promise<Reply<unknown>> {
  const params = new URLSearchParams(asText(sample.params));
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params.get(name) ?? ''));
  const address = `${path}?${new URLSearchParams(asText(sample.query))}`;
  return route.upload
    ? client.upload(address, asText(sample.body), ...(sample.files ?? []))
    : client.send(route.method, address, sample.body, sample.headers);
}

/** The way to one value of a sample, as in `['body', 'points', '0', 'at']`. */
export type Place = string[];

export function withValue<Whole>(whole: Whole, [key, ...rest]: Place, value: unknown): Whole {
  if (key === undefined) return value as Whole;
  const inner = withValue((whole as Values | undefined)?.[key], rest, value);
  return Object.assign(/^\d+$/.test(key) ? [] : {}, whole, { [key]: inner });
}

/** Every value in a sample's path, query and body, at any depth. */
export function valuesOf({ params, query, body }: Sample): [Place, unknown][] {
  const within = (value: unknown, place: Place): [Place, unknown][] =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
      [[...place, key], inner],
      ...within(inner, [...place, key]),
    ]);
  return Object.entries({ params, query, body }).flatMap(([part, values]) => within(values, [part]));
}
