import * as z from 'zod';

import {runCommand} from './runCommand';
import {moveFiles} from './shared/files/moveFiles';
import {Refusal} from './shared/refusals/Refusal';

await runCommand(
  'Usage: move-files --to store|postgres',
  z.object({to: z.enum(['store', 'postgres'])}),
  async (services, {to}) => {
    if (!services.fileStore) {
      throw new Error('Set FILE_STORE_URL and its keys, here and on every server.');
    }
    const {moved, bytes, damaged} = await moveFiles(services, to).catch(error => {
      throw error instanceof Refusal
        ? new Error('The file store failed. No file is lost: run this again to go on.')
        : error;
    });
    const summary = `Files moved and verified: ${moved} (${Math.round(bytes / 1e6)} MB).`;
    if (damaged > 0) {
      throw new Error(`${summary} Not moved, and logged as "file damaged": ${damaged}.`);
    }
    return summary;
  },
);
