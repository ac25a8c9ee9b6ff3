const MOST_SHOWN = 99;

export function badgeCount(count: number): string {
  return count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count);
}
