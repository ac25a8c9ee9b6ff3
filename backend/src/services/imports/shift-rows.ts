import { text } from '@shiftlark/core/fields';
import { mayMeanAfternoon, parseTime, splitList } from '@shiftlark/core/imports/cells';
import { nameIndex } from '@shiftlark/core/imports/names';
import { LIMITS } from '@shiftlark/core/limits';
import { spanBetween, spanOn } from '@shiftlark/core/rota/clock-span';
import type { Bounds, LocalTime } from '@shiftlark/core/time/types';
import type { Context } from '../../context';
import { quote } from '../../tables/problems';
import { paced } from '../chunks';
import { dateReader } from './date-reader';
import { namesOf, pickPerson, readPeople, readSites, type KnownPerson, type KnownSite } from './directory';
import type { Entry, ImportInput, Row } from './importer';

export interface ShiftEntry extends Entry, Bounds {
  site: KnownSite;
  siteId: string;
  crew: KnownPerson[];
  assigneeIds: string[];
  instructions?: string;
  taskTitles?: string[];
  /** The shift that this row is, if it is stored and not cancelled. */
  storedId?: string;
}

type ShiftRow = Row<'shifts'>;

const instructionsField = text(LIMITS.notes);
const titleField = text(LIMITS.name);

/** Gives a function that reads a row as a new shift, or records what is wrong with it. */
export async function shiftReader(
  ctx: Context,
  input: ImportInput<'shifts'>,
): Promise<(row: ShiftRow) => ShiftEntry | undefined> {
  const { workspaceId, timezone, problems } = input;
  const readDate = await dateReader(input);
  const people = nameIndex<KnownPerson>();
  const sites = nameIndex<KnownSite>();
  for await (const person of paced(await readPeople(ctx, workspaceId))) people.add(person, namesOf(person));
  for await (const site of paced(await readSites(ctx, workspaceId)))
    sites.add(site, [site.name, site.name + site.address]);

  function readTime({ row, cells }: ShiftRow, column: 'start' | 'end'): LocalTime | undefined {
    const cause = cells[column] ? `${quote(cells[column])} is not a time.` : 'This is required.';
    return parseTime(cells[column]) ?? problems.add(row, column, `${cause} Write it as 18:00 or 6:00 PM.`);
  }

  function readSite({ row, cells }: ShiftRow): KnownSite | undefined {
    const found = sites.find(cells.site);
    if (found.length === 1) return found[0];
    if (!cells.site) return problems.add(row, 'site', 'This is required.');
    const message = found[0]
      ? `${quote(cells.site)} fits ${found.length} sites. Add the address, as in “${found[0].name}, ${found[0].address}”.`
      : `No site is called ${quote(cells.site)}. Check the spelling, or add the site first.`;
    return problems.add(row, 'site', message);
  }

  const isKnown = (name: string): boolean => people.find(name).length > 0;

  /** A comma separates two people, unless it is the one in "Okafor, Amara". */
  function splitNames(list: string): string[] {
    const names: string[] = [];
    for (const piece of splitList(list, /[,&/]| \+ | and /)) {
      const last = names.at(-1);
      if (last && !isKnown(last) && isKnown(last + piece)) names[names.length - 1] = `${last}, ${piece}`;
      else names.push(piece);
    }
    return names;
  }

  function readCrew({ row, cells }: ShiftRow): KnownPerson[] | undefined {
    const names = splitList(cells.workers).flatMap((name) => (isKnown(name) ? name : splitNames(name)));
    if (names.length > LIMITS.assigneesPerShift) {
      return problems.add(row, 'workers', `A shift has at most ${LIMITS.assigneesPerShift} people.`);
    }
    const picked = names.map((name) => pickPerson(name, people.find(name)));
    const crew = picked.flatMap((person) =>
      typeof person === 'string' ? (problems.add(row, 'workers', person) ?? []) : person,
    );
    return crew.length === picked.length ? [...new Set(crew)] : undefined;
  }

  function readTasks({ row, cells }: ShiftRow): string[] | undefined {
    const titles = splitList(cells.tasks);
    if (titles.length > LIMITS.tasksPerShift) {
      return problems.add(row, 'tasks', `A shift has at most ${LIMITS.tasksPerShift} tasks.`);
    }
    for (const title of titles) problems.check(row, 'tasks', titleField, title);
    return titles.length > 0 ? titles : undefined;
  }

  return (shiftRow) => {
    const { row, cells } = shiftRow;
    const date = readDate(shiftRow);
    const [start, end] = [readTime(shiftRow, 'start'), readTime(shiftRow, 'end')];
    if (start && start === end) problems.add(row, 'end', 'The end is the same as the start.');
    if (start && end && mayMeanAfternoon(cells.end, start, end)) {
      problems.add(
        row,
        'end',
        `${quote(cells.end)} could be that afternoon or the next morning. Add AM or PM.`,
      );
    }
    const site = readSite(shiftRow);
    const crew = readCrew(shiftRow);
    const instructions = cells.instructions
      ? problems.check(row, 'instructions', instructionsField, cells.instructions)
      : undefined;
    const taskTitles = readTasks(shiftRow);
    if (!date || !start || !end || !site || !crew) return undefined;

    const { startMs, endMs } = spanOn(spanBetween(start, end), date, timezone);
    const assigneeIds = crew.map(({ id }) => id);
    return {
      row,
      outcome: 'created',
      startMs,
      endMs,
      site,
      siteId: site.id,
      crew,
      assigneeIds,
      instructions,
      taskTitles,
    };
  };
}
