/** A page of a list. Pass `nextCursor` back as `?cursor=` for the next one. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export async function allPages<Item>(
  pageAt: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await pageAt(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** A wrong cell of an uploaded table. `row` is the number that a spreadsheet shows. */
export interface RowError {
  row: number;
  column: string;
  message: string;
}

export interface ErrorBody {
  error: { code: string; message: string; fields?: Record<string, string>; rows?: RowError[] };
}

/** Sent by the phone: its own clock at sending, in ISO 8601. */
export const DEVICE_TIME_HEADER = 'x-device-time';

/** Sent with every reply: the server's clock, in ISO 8601. A reply without it is not from our server. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** Sent by the console with each write. Another site's page cannot add it, so it cannot use the cookie. */
export const CONSOLE_HEADERS = { 'x-requested-with': 'shiftlark-console' } as const;
