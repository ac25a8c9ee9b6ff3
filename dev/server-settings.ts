import { LOOPBACK } from './settings';

export type Environment = Record<string, string>;

/** The settings of a server that listens on loopback alone. Port 0 takes a free one. */
export function loopbackEnvironment(parts: {
  databaseUrl: string;
  smtpUrl: string;
  filesDir: string;
  port?: number;
}): Environment {
  const { port = 0 } = parts;
  return {
    DATABASE_URL: parts.databaseUrl,
    HOST: LOOPBACK,
    PORT: String(port),
    PUBLIC_URL: `http://${LOOPBACK}:${port}`,
    SMTP_URL: parts.smtpUrl,
    MAIL_FROM: 'Shiftlark <shifts@shiftlark.example>',
    FILES_DIR: parts.filesDir,
  };
}
