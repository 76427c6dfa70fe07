import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {request} from 'node:https';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const env = {PATH: `${process.env.PATH}:/usr/sbin`};
const TEMPORARY_FILES = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

export const NGINX_SAMPLE = await readFile('docs/nginx.conf', 'utf8');
export const hasNginx = ['nginx', 'openssl'].every(name => !spawnSync(name, ['-v'], {env}).error);

const findFreePort = async () => {
  const listener = createServer();
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const {port} = listener.address();
  await once(listener.close(), 'close');
  return port;
};

/** Runs the sample on loopback, changing only its addresses and folders. */
export const startNginx = async upstreamUrl => {
  const folder = await mkdtemp(join(tmpdir(), 'turnwell-nginx-'));
  const read = name => readFile(join(folder, name), 'utf8');
  const port = await findFreePort();
  const makeCertificate =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', makeCertificate.split(' '), {cwd: folder, stdio: 'pipe'});
  const ca = await read('fullchain.pem');

  const sample = NGINX_SAMPLE.replace('127.0.0.1:3000', new URL(upstreamUrl).host)
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replaceAll(/\/etc\/ssl\/turnwell|\/var\/log\/nginx/g, folder);
  const paths = TEMPORARY_FILES.map(kind => `${kind}_temp_path ${kind};`).join('\n');
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid nginx.pid; error_log error.log warn; events {} http {${paths}\n${sample}}`,
  );
  const child = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], {
    env,
    stdio: 'inherit',
  });
  const exited = once(child, 'close');

  return {
    /** Gives the response as soon as its headers arrive. */
    send: async (path, {body, ...options} = {}) => {
      const target = {host: '127.0.0.1', port, servername: 'localhost', ca, agent: false};
      return (await once(request({...target, path, ...options}).end(body), 'response'))[0];
    },
    readLogs: async () => (await read('error.log')) + (await read('turnwell.log')),
    stop: async () => {
      child.kill();
      await exited;
      await rm(folder, {recursive: true});
    },
  };
};
