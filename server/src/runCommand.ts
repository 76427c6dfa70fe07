import {parseArgs} from 'node:util';
import type * as z from 'zod';

import {DATA_MIGRATIONS, REGISTRY} from './features/features';
import {realDependencies} from './realDependencies';
import {readSettings, settingsSchema} from './settings';
import {migrate} from './shared/database/migrate';
import {Refusal} from './shared/refusals/Refusal';
import {validate} from './shared/refusals/validate';
import {noticeRestore} from './shared/restore/noticeRestore';
import {openServices, type Services} from './shared/services';

/** Runs an operator's command and prints its result. Each field of `schema` is an `--option`. */
export const runCommand = async <Schema extends z.ZodObject>(
  usage: string,
  schema: Schema,
  run: (services: Services, input: z.output<Schema>) => Promise<unknown>,
) => {
  try {
    const options = Object.keys(schema.shape).map(name => [name, {type: 'string'}] as const);
    const input = validate(schema, parseArgs({options: Object.fromEntries(options)}).values);
    const settings = readSettings(settingsSchema, process.env);
    await migrate(settings.DATABASE_URL, DATA_MIGRATIONS);
    const services = await openServices(settings, realDependencies(settings), REGISTRY);
    await noticeRestore(services);
    console.log(await run(services, input));
    await services.hub.stop();
    await services.pool.end();
  } catch (error) {
    console.error(
      error instanceof Refusal
        ? `--${error.body.field}: ${error.body.message}\n${usage}`
        : String(error),
    );
    process.exit(1);
  }
};
