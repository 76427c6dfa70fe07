import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

const run = promisify(execFile);

/** Dumps a database, and gives a function that restores the dump over whatever another holds. */
export const takeBackup = async databaseUrl => {
  const {stdout: dump} = await run('pg_dump', ['--format=custom', databaseUrl], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return async (intoUrl = databaseUrl) => {
    const flags = ['--no-owner', '--clean', '--if-exists', '--single-transaction'];
    const restoring = run('pg_restore', [...flags, '--dbname', intoUrl]);
    restoring.child.stdin.end(dump);
    await restoring;
  };
};
