const MOST_NAMED = 5;

// English, for the console and the server. The app has its own words in each language.
const lists = new Intl.ListFormat('en-GB');

/** "Amara, Ioana and Tom" */
export const formatList = (names: readonly string[]): string => lists.format(names);

/** "Amara, Dana, Ioana, João, Tom and 3 more" */
export function nameAFew(names: readonly string[]): string {
  const others = names.length - MOST_NAMED;
  return formatList(others > 0 ? [...names.slice(0, MOST_NAMED), `${others} more`] : names);
}
