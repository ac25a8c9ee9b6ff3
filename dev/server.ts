/** The server of `npm run dev`. It runs from source, without what only a build makes. */
import { runCommand } from '../backend/src/config/command';
import { serve } from '../backend/src/serve';

await runCommand(serve);
