export interface Reply<Body> {
  status: number;
  headers: Headers;
  /** Parsed when the reply is JSON, and its text otherwise. */
  body: Body;
  bytes: Buffer;
}

export interface Attachment {
  content: string | Uint8Array;
  name?: string;
  type?: string;
  field?: string;
}

type HeaderValues = Record<string, string>;

/** Calls a server over HTTP as one person. It resolves on any status. */
export class Client {
  constructor(
    readonly url: string,
    readonly token: string | null = null,
  ) {}

  async send<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderValues = {},
  ): Promise<Reply<Body>> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const gaveJson = bytes.length > 0 && response.headers.get('content-type')?.includes('json');
    const parsed: unknown = gaveJson ? JSON.parse(bytes.toString()) : bytes.toString();
    return { status: response.status, headers: response.headers, body: parsed as Body, bytes };
  }

  get<Body>(path: string, headers?: HeaderValues): Promise<Reply<Body>> {
    return this.send('get', path, undefined, headers);
  }

  post<Body>(path: string, body?: unknown, headers?: HeaderValues): Promise<Reply<Body>> {
    return this.send('post', path, body, headers);
  }

  patch<Body>(path: string, body: unknown, headers?: HeaderValues): Promise<Reply<Body>> {
    return this.send('patch', path, body, headers);
  }

  delete<Body>(path: string, headers?: HeaderValues): Promise<Reply<Body>> {
    return this.send('delete', path, undefined, headers);
  }

  upload<Body>(path: string, fields: Record<string, string>, ...files: Attachment[]): Promise<Reply<Body>> {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    for (const { content, name = 'upload', type, field = 'file' } of files) {
      form.append(field, new Blob([Buffer.from(content)], { type }), name);
    }
    return this.send('post', path, form);
  }
}

/** The body of a call that must succeed. */
export async function succeed<Body>(call: Reply<Body> | Promise<Reply<Body>>): Promise<Body> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}
