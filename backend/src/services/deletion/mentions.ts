import type { User } from '@shiftlark/core/account/types';
import type { Context } from '../../context';
import { TEXT_DETAIL_COLUMNS } from '../rota/detail-columns';

// What colleagues and the office wrote stays theirs, and loses only the erased person's full name and e-mail. A first
// name or a surname alone is left: "Mark the wet floor" and "Ask Will at reception" could never be put back.
// In each statement $1 is the workspace and $2 the pattern.

const redacted = (text: string): string => `regexp_replace(${text}, $2, '[…]', 'g')`;

interface Field {
  holds: string;
  assignment: string;
}

const text = (column: string): Field => ({
  holds: `${column} ~ $2`,
  assignment: `${column} = ${redacted(column)}`,
});

const texts = (column: string): Field => ({
  holds: `exists (select from unnest(${column}) item where item ~ $2)`,
  assignment: `${column} = array(select ${redacted('item')} from unnest(${column}) item)`,
});

const TASKS: Field = {
  holds: `exists (select from json_array_elements(tasks) task where task->>'title' ~ $2)`,
  assignment: `tasks = to_json(array(
    select task || jsonb_build_object('title', ${redacted(`task->>'title'`)}) from jsonb_array_elements(tasks::jsonb) task))`,
};

const IN_WORKSPACE = 'workspace_id = $1';
const byColleague = (column: string): string => `${column} in (select id from users where workspace_id = $1)`;

const PLACES: [table: string, scope: string, fields: Field[]][] = [
  ['messages', byColleague('sender_id'), [text('text')]],
  ['issues', byColleague('user_id'), [text('description')]],
  ['photos', byColleague('user_id'), [text('caption')]],
  ['clock_events', byColleague('user_id'), [text('override_reason')]],
  ['correction_requests', byColleague('user_id'), [text('reason')]],
  ['decisions', byColleague('user_id'), [text('reason')]],
  ['shifts', IN_WORKSPACE, [...TEXT_DETAIL_COLUMNS.map(text), TASKS]],
  ['shift_series', IN_WORKSPACE, [...TEXT_DETAIL_COLUMNS.map(text), texts('task_titles')]],
  ['sites', IN_WORKSPACE, [text('access_notes'), texts('task_titles')]],
  ['api_keys', IN_WORKSPACE, [text('name')]],
];

const literal = (phrase: string): string =>
  phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '\\s+');

/** The capitals tell Mark Green from "mark green bins". */
function spellingsOf(name: string): string[] {
  const capitalised = name.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase());
  return [name, capitalised, name.toUpperCase()];
}

async function redact(tx: Context, workspaceId: string, pattern: string): Promise<void> {
  for (const [table, scope, fields] of PLACES) {
    await tx.db.run(
      `update ${table} set ${fields.map(({ assignment }) => assignment).join(', ')}
       where ${scope} and (${fields.map(({ holds }) => holds).join(' or ')})`,
      [workspaceId, pattern],
    );
  }
}

export async function eraseMentions(tx: Context, person: User): Promise<void> {
  const { id, workspaceId, firstName, lastName, displayName, email } = person;
  await redact(tx, workspaceId, `(?i)(?<![[:alnum:]._+-])${literal(email)}(?!\\.?[[:alnum:]])`);

  const namesake = await tx.db.first(
    'select from users where workspace_id = $1 and id <> $2 and lower(display_name) = lower($3) limit 1',
    [workspaceId, id, displayName],
  );
  if (namesake || !firstName || !lastName) return;
  const names = [`${firstName} ${lastName}`, `${lastName} ${firstName}`, `${lastName}, ${firstName}`];
  const spellings = names.flatMap(spellingsOf).map(literal);
  await redact(tx, workspaceId, `(?<![[:alnum:]])(?:${spellings.join('|')})(?![[:alnum:]])`);
}
