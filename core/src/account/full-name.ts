import type { User } from './types';

export type NameParts = Pick<User, 'firstName' | 'lastName'>;

const LAST_NAME_FIRST = /^([^,]+),(?! ?(?:jn?r|sn?r|ii|iii)\.?$)(.+)$/i;

/** "Maria da Silva" is split after its first word, and "da Silva, Maria José" at its comma. */
export function splitName(fullName: string): NameParts {
  const words = fullName.trim().split(/\s+/);
  const [, last, first] = LAST_NAME_FIRST.exec(words.join(' ')) ?? [];
  return first && last
    ? { firstName: first.trim(), lastName: last.trim() }
    : { firstName: words[0] ?? '', lastName: words.slice(1).join(' ') };
}
