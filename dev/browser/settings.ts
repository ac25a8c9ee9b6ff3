const query = new URLSearchParams(window.location.search);

function serverUrl(): string {
  const address: unknown = query.get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL;
  if (typeof address !== 'string' || !URL.canParse(address)) {
    throw new Error('Name the server with ?server= or EXPO_PUBLIC_SERVER_URL, or start with `npm run dev`.');
  }
  return address.replace(/\/$/, '');
}

export const PHONE_NAME = query.get('phone');
/** `?map=none` is an Android build with no Google Maps key. */
export const HAS_MAP = query.get('map') !== 'none';
export const SERVER_URL = serverUrl();
export const INBOX_URL = String(process.env.EXPO_PUBLIC_INBOX_URL ?? '');
export const CONSOLE_URL = String(process.env.EXPO_PUBLIC_CONSOLE_URL ?? `${SERVER_URL}/console/`);
