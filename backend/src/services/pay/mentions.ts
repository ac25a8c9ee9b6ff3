import type { User } from '@shiftlark/core/account/types';
import type { Context } from '../../context';

// What colleagues and the office wrote stays theirs, and loses only the erased person's name and e-mail. A first name
// or a surname alone may be a word or a street, so it is taken out only from that person's own threads and shifts.
// In each statement $1 is the workspace, $2 the person, $3 the pattern, and $4 whether to look everywhere.

const redacted = (text: string): string => `regexp_replace(${text}, $3, '[…]', 'g')`;

interface Field {
  holds: string;
  assignment: string;
}

const text = (column: string): Field => ({
  holds: `${column} ~ $3`,
  assignment: `${column} = ${redacted(column)}`,
});

const texts = (column: string): Field => ({
  holds: `exists (select from unnest(${column}) item where item ~ $3)`,
  assignment: `${column} = array(select ${redacted('item')} from unnest(${column}) item)`,
});

const TASKS: Field = {
  holds: `exists (select from json_array_elements(tasks) task where task->>'title' ~ $3)`,
  assignment: `tasks = to_json(array(
    select task || jsonb_build_object('title', ${redacted(`task->>'title'`)}) from jsonb_array_elements(tasks::jsonb) task))`,
};

const IN_WORKSPACE = 'workspace_id = $1';
const BY_COLLEAGUE = 'in (select id from users where workspace_id = $1)';
const THEIR_SHIFTS = 'in (select shift_id from shift_assignments where user_id = $2)';
const THEIR_THREADS = `in (
  select id from threads where $2 in (starter_id, other_id)
  union select supervisor_id from users where id = $2
  union select thread_id from messages where sender_id = $2)`;

const onShifts = (table: string, column: string): (typeof PLACES)[number] => ({
  table,
  fields: [text(column)],
  anywhere: `user_id ${BY_COLLEAGUE}`,
  nearby: `shift_id ${THEIR_SHIFTS}`,
});

const PLACES: { table: string; fields: Field[]; anywhere: string; nearby: string }[] = [
  {
    table: 'messages',
    fields: [text('text')],
    anywhere: `sender_id ${BY_COLLEAGUE}`,
    nearby: `thread_id ${THEIR_THREADS}`,
  },
  onShifts('issues', 'description'),
  onShifts('photos', 'caption'),
  onShifts('clock_events', 'override_reason'),
  onShifts('correction_requests', 'reason'),
  onShifts('decisions', 'reason'),
  {
    table: 'shifts',
    fields: [text('instructions'), TASKS],
    anywhere: IN_WORKSPACE,
    nearby: `id ${THEIR_SHIFTS}`,
  },
  {
    table: 'shift_series',
    fields: [text('instructions'), texts('task_titles')],
    anywhere: IN_WORKSPACE,
    nearby: '$2 = any(assignee_ids)',
  },
  {
    table: 'sites',
    fields: [text('access_notes'), texts('task_titles')],
    anywhere: IN_WORKSPACE,
    nearby: `id in (select site_id from shifts where id ${THEIR_SHIFTS})`,
  },
  { table: 'api_keys', fields: [text('name')], anywhere: IN_WORKSPACE, nearby: 'created_by = $2' },
];

/** Spares "Baker Street" when the person is a Baker. */
const STARTS_NO_OTHER_NAME = '(?! [[:upper:]][[:lower:]])';

function wholeWords(phrases: string[]): string {
  const literal = (phrase: string): string =>
    phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '[\\s,]+');
  return `(?<![[:alnum:]])(?:${phrases.map(literal).join('|')})(?![[:alnum:]])`;
}

async function redact(tx: Context, person: User, pattern: string, everywhere: boolean): Promise<void> {
  for (const { table, fields, anywhere, nearby } of PLACES) {
    await tx.db.run(
      `update ${table} set ${fields.map(({ assignment }) => assignment).join(', ')}
       where ${anywhere} and ($4 or ${nearby}) and (${fields.map(({ holds }) => holds).join(' or ')})`,
      [person.workspaceId, person.id, pattern, everywhere],
    );
  }
}

/** Call it while the person's own messages and supervisor are still on record, since they say which threads were theirs. */
export async function eraseMentions(tx: Context, person: User): Promise<void> {
  const { firstName, lastName, email } = person;
  const fullNames = firstName && lastName ? [`${firstName} ${lastName}`, `${lastName} ${firstName}`] : [];
  await redact(tx, person, `(?i)${wholeWords([email, ...fullNames])}`, true);

  const unshared = await tx.db.rows<{ name: string }>(
    `select name from unnest($3::text[]) name where length(name) > 1
       and not exists (select from users where workspace_id = $1 and id <> $2 and name in (first_name, last_name))`,
    [person.workspaceId, person.id, [firstName, lastName]],
  );
  if (unshared.length === 0) return;
  await redact(tx, person, wholeWords(unshared.map(({ name }) => name)) + STARTS_NO_OTHER_NAME, false);
}
