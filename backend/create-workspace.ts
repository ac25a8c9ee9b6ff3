import { parseArgs } from 'node:util';
import { workspaceSchema, type WorkspaceInput } from '@shiftlark/core/account/schemas';
import { ValidationError } from 'yup';
import { runCommand } from './src/config/command';
import { createLog } from './src/config/log';
import { readDatabaseUrl } from './src/config/settings';
import { reasonOf, StartupError } from './src/config/startup-error';
import { createPool, pooledDatabase } from './src/db/pool';
import { migrate } from './src/migrate';
import { createWorkspace } from './src/services/account/workspaces';

const USAGE =
  'Usage: npm run workspace:create -- --name N --code C --timezone Z --admin-email E --admin-name A';

const optionOf = (field: string): string => field.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

function readArguments(): WorkspaceInput {
  const fields = Object.keys(workspaceSchema.fields);
  try {
    const { values } = parseArgs({
      options: Object.fromEntries(fields.map((field) => [optionOf(field), { type: 'string' } as const])),
    });
    return workspaceSchema.validateSync(
      Object.fromEntries(fields.map((field) => [field, values[optionOf(field)]])),
    );
  } catch (error) {
    const option = error instanceof ValidationError ? `--${optionOf(error.path ?? '')}: ` : '';
    throw new StartupError(`${option}${reasonOf(error).replaceAll('\n', ' ')} ${USAGE}`);
  }
}

await runCommand(async () => {
  const input = readArguments();
  const databaseUrl = readDatabaseUrl(process.env);
  await migrate(databaseUrl);

  const pool = createPool(databaseUrl, 1, createLog());
  await createWorkspace({ db: pooledDatabase(pool) }, input).finally(() => pool.end());
  process.stdout.write(
    `Created ${input.name} with the company code ${input.code}. ${input.adminEmail} can now sign in at /console.\n`,
  );
});
