import {parseArgs} from 'node:util';

import {newClinicInput} from '../../contract/schemas/clinicSettings';
import {createClinic} from './features/clinics/createClinic';
import {DATA_MIGRATIONS, REGISTRY} from './features/features';
import {realDependencies} from './realDependencies';
import {readSettings, settingsSchema} from './settings';
import {migrate} from './shared/database/migrate';
import {Refusal} from './shared/refusals/Refusal';
import {validate} from './shared/refusals/validate';
import {noticeRestore} from './shared/restore/noticeRestore';
import {openServices} from './shared/services';
import {runWork} from './shared/work/startWork';

const USAGE =
  'Usage: create-clinic --name NAME --timezone Asia/Kolkata --country IN --ownerEmail ADDRESS --ownerRole doctor|staff';

const TEXT = {type: 'string'} as const;

try {
  const {values} = parseArgs({
    options: {name: TEXT, timezone: TEXT, country: TEXT, ownerEmail: TEXT, ownerRole: TEXT},
  });
  const input = validate(newClinicInput, values);
  const settings = readSettings(settingsSchema, process.env);
  await migrate(settings.DATABASE_URL, DATA_MIGRATIONS);
  const services = await openServices(settings, realDependencies(settings), REGISTRY);
  await noticeRestore(services);
  console.log(await runWork(services, work => createClinic(work, input)));
  await services.hub.stop();
  await services.pool.end();
} catch (error) {
  console.error(
    error instanceof Refusal
      ? `--${error.body.field}: ${error.body.message}\n${USAGE}`
      : String(error),
  );
  process.exit(1);
}
