import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {AwsClient} from 'aws4fetch';

import {realClock} from './setClock';

const PARTS = ['s3', 'master', 'volume', 'filer'];
const PORT_FLAGS = PARTS.flatMap(part => [`${part}.port`, `${part}.port.grpc`]);
const START_MS = 120_000;

const findFreePorts = async () => {
  const servers = PORT_FLAGS.map(() => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => server.address().port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
};

/** Makes the bucket and writes to it, since the ports open before there is a volume to write on. */
const takesFiles = async (bucketUrl, keys) => {
  const client = new AwsClient({...keys, service: 's3', retries: 0});
  const datetime = realClock()
    .toISOString()
    .replace(/[:-]|\.\d+/g, '');
  const put = async (url, body) => {
    const {headers} = await client.sign(url, {method: 'PUT', aws: {datetime}});
    return fetch(url, {method: 'PUT', headers, body, signal: AbortSignal.timeout(20_000)});
  };
  await put(bucketUrl);
  return (await put(`${bucketUrl}/ready`, 'ready')).ok;
};

/** A real SeaweedFS on loopback, with one bucket, that takes only requests signed with `keys`. */
export const startSeaweedFs = async (program, bucket, keys, triesLeft = 2) => {
  const folder = await mkdtemp(join(tmpdir(), 'turnwell-weed-'));
  const credentials = [{accessKey: keys.accessKeyId, secretKey: keys.secretAccessKey}];
  const identities = [{name: 'test', credentials, actions: ['Admin', 'Read', 'Write']}];
  await writeFile(join(folder, 's3.json'), JSON.stringify({identities}));
  const ports = await findFreePorts();
  const flags = [
    `-dir=${folder}`,
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.volumeSizeLimitMB=256',
    '-volume.max=32',
    '-volume.minFreeSpace=100MiB',
    `-filer.localSocket=${folder}/filer.sock`,
    '-s3',
    '-s3.config=s3.json',
    '-s3.iam=false',
    '-s3.port.iceberg=0',
    `-s3.localSocket=${folder}/s3.sock`,
  ];
  // With no other environment, it finds no keys, proxy or configuration of the user's.
  const child = spawn(program, ['-logtostderr=true', 'server', ...flags], {
    cwd: folder,
    env: {HOME: folder, TMPDIR: folder},
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn');
  let log = '';
  child.stderr.on('data', text => (log = (log + text).slice(-4000)));
  const closed = once(child, 'close');
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const stop = async () => {
    process.off('exit', kill);
    kill();
    await closed;
    // No flag puts these sockets elsewhere.
    const sockets = PARTS.map(
      (part, index) => `/tmp/seaweedfs-${part}-grpc-${ports[2 * index + 1]}.sock`,
    );
    await Promise.all([folder, ...sockets].map(path => rm(path, {recursive: true, force: true})));
  };

  const deadline = Date.now() + START_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    if (await takesFiles(`http://127.0.0.1:${ports[0]}/${bucket}`, keys).catch(() => false)) {
      return {port: ports[0], stop};
    }
    await sleep(250);
  }
  await stop();
  if (triesLeft === 0) {
    throw new Error(`SeaweedFS did not start:\n${log}`);
  }
  // Another program may have taken one of the ports first.
  return startSeaweedFs(program, bucket, keys, triesLeft - 1);
};
