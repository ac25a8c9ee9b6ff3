import { isIP } from 'node:net';
import path from 'node:path';
import { number, object, string, ValidationError, type StringSchema } from 'yup';
import { StartupError } from './startup-error';

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  port: number;
  /** The address to listen on. Without one, the server listens on all. */
  host: string | undefined;
  /** Where phones and browsers reach the server, with no slash at the end. */
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  filesDir: string;
  /** Whose `X-Forwarded-For` to believe: a count of proxies, or their addresses and subnets. */
  trustProxy: number | string[];
  /** Other sites whose pages may call the API with a bearer token. */
  corsOrigins: string[];
  /** Past this many requests at work, the next gets a 503. */
  maxRequestsInFlight: number;
  logLevel: string;
}

const PRIVATE_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];
const COUNT = /^\d+$/;

const splitList = (value: string): string[] => value.split(/[\s,]+/).filter(Boolean);

function isUrl(value: string, protocols: string[]): boolean {
  return URL.canParse(value) && protocols.includes(new URL(value).protocol);
}

const isServerUrl = (value: string, protocols: string[]): boolean =>
  isUrl(value, protocols) && new URL(value).hostname !== '';

const isWebUrl = (value: string): boolean => isServerUrl(value, ['http:', 'https:']);

/** The console and the socket are served from the root. */
const isWebRoot = (value: string): boolean => isWebUrl(value) && /^\w+:\/\/[^/?#]+\/*$/.test(value);

/** A bare `/`, `?` or `#` ends the host, so part of such a password would be taken for the server's name. */
const ESCAPED_PASSWORD = {
  name: 'escaped',
  message: '${path} is wrong. In its password, write / as %2F, ? as %3F and # as %23',
  test: (url = ''): boolean => !/\/\/.*[/?#].*@/.test(url.replace(/[?&][\w.]+=[^&#]*/g, '')),
};

function isNetwork(value: string): boolean {
  const [address = '', bits = '1'] = value.split('/');
  const maxBits = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return (
    PRIVATE_NETWORKS.includes(value) || (COUNT.test(bits) && Number(bits) >= 1 && Number(bits) <= maxBits)
  );
}

function required(example: string, isRight: (value: string) => boolean): StringSchema<string> {
  return string()
    .required(`\${path} is not set. It should look like ${example}`)
    .test('form', `\${path} is wrong. It should look like ${example}`, (value) => !value || isRight(value));
}

const NOT_A_COUNT = '${path} is wrong. It should be a whole number above 0';
const count = number().typeError(NOT_A_COUNT).integer(NOT_A_COUNT).min(1, NOT_A_COUNT);

const environmentSchema = object({
  DATABASE_URL: required('postgres://user:password@host:5432/shiftlark', (url) =>
    /^postgres(ql)?:\/\//.test(url),
  ).test(ESCAPED_PASSWORD),
  PORT: required('8080', (port) => COUNT.test(port) && Number(port) <= 65_535),
  PUBLIC_URL: required('https://shifts.example.com', isWebRoot),
  SMTP_URL: required('smtp://user:password@mail.example.com:587', (url) =>
    isServerUrl(url, ['smtp:', 'smtps:']),
  ).test(ESCAPED_PASSWORD),
  MAIL_FROM: required('Shiftlark <shifts@example.com>', (from) => /^[^\r\n]*[^\s@<]@[^\s@]+$/.test(from)),
  FILES_DIR: required('/var/lib/shiftlark', () => true),
  HOST: string(),
  LOG_LEVEL: string()
    .oneOf(['debug', 'info', 'warn', 'error', 'silent'], '${path} is wrong. It should be one of ${values}')
    .default('info'),
  DATABASE_POOL_SIZE: count.default(10),
  MAX_REQUESTS_IN_FLIGHT: count.default(1000),
  TRUST_PROXY: required(
    '1 (a count of proxies) or 10.0.0.0/8,loopback',
    (proxies) => COUNT.test(proxies) || splitList(proxies).every(isNetwork),
  ).default(PRIVATE_NETWORKS.join()),
  CORS_ORIGINS: string()
    .default('')
    .test(
      'form',
      '${path} is wrong. It should look like https://a.example.com,https://b.example.com',
      (origins) => splitList(origins).every(isWebUrl),
    ),
});

type Environment = Record<string, string | undefined>;

function read<Values>(
  schema: { validateSync(value: unknown, options: object): Values },
  env: Environment,
): Values {
  const given = Object.keys(environmentSchema.fields).map((name) => [name, env[name]?.trim() || undefined]);
  try {
    return schema.validateSync(Object.fromEntries(given), { abortEarly: false });
  } catch (error) {
    throw error instanceof ValidationError ? new StartupError(error.errors.join('; ')) : error;
  }
}

export function readDatabaseUrl(env: Environment): string {
  return read(environmentSchema.pick(['DATABASE_URL']), env).DATABASE_URL;
}

export function readSettings(env: Environment): Settings {
  const values = read(environmentSchema, env);
  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    port: Number(values.PORT),
    host: values.HOST,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    filesDir: path.resolve(values.FILES_DIR),
    trustProxy: COUNT.test(values.TRUST_PROXY) ? Number(values.TRUST_PROXY) : splitList(values.TRUST_PROXY),
    corsOrigins: splitList(values.CORS_ORIGINS).map((origin) => new URL(origin).origin),
    maxRequestsInFlight: values.MAX_REQUESTS_IN_FLIGHT,
    logLevel: values.LOG_LEVEL,
  };
}

export function isHttps(settings: Settings): boolean {
  return /^https:/i.test(settings.publicUrl);
}
