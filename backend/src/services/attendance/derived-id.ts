import { v5 } from 'uuid';

const NAMESPACE = '6f1c2f0e-5d0b-4c56-9a55-3b8f1f7c9d42';

/** The same parts always give the same id, in any process. */
export function derivedId(...parts: string[]): string {
  return v5(parts.join('/'), NAMESPACE);
}
