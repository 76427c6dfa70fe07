import {logger, realDependencies} from './realDependencies';
import {shippedFile} from './shippedFile';
import {readSettings, settingsSchema, StartError} from './settings';
import {browserApp} from './shared/http/browserApp';
import {startServer} from './startServer';

process.on('uncaughtException', error => {
  if (error instanceof StartError) {
    logger.fatal(error.message);
  } else {
    logger.fatal({error}, 'crashed');
  }
  process.exit(1);
});

const settings = readSettings(settingsSchema, process.env);
const server = await startServer(settings, realDependencies(settings), [
  () => browserApp(shippedFile('web')),
]);
logger.info({url: server.url}, 'listening');

for (const signal of ['SIGTERM', 'SIGINT']) {
  process.once(signal, async () => {
    logger.info('draining');
    await server.stop();
    process.exit(0);
  });
}
