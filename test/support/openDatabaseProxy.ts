import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Stands between a server and PostgreSQL, so that a test can freeze or cut its connections. */
export const openDatabaseProxy = async databaseUrl => {
  const {hostname, port} = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = {
    url: '',
    isDown: false,
    /** A connection that sends matching bytes gets no answer from then on. */
    freezeAt: null,
    frozenCount: 0,
    cut: () => sockets.forEach(socket => socket.destroy()),
    close: () => {
      listener.close();
      proxy.cut();
    },
  };

  const listener = createServer(client => {
    if (proxy.isDown) {
      return client.destroy();
    }
    const upstream = connect(Number(port || 5432), hostname);
    for (const socket of [client, upstream]) {
      sockets.add(socket.setNoDelay().on('error', () => {}));
      socket.on('close', () => [client, upstream].forEach(each => sockets.delete(each.destroy())));
    }
    let isFrozen = false;
    upstream.pipe(client).on('data', bytes => {
      if (!isFrozen && proxy.freezeAt?.test(String(bytes))) {
        isFrozen = true;
        proxy.frozenCount++;
      }
      if (!isFrozen) {
        upstream.write(bytes);
      }
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${listener.address().port}`;
  proxy.url = Object.assign(new URL(databaseUrl), {host}).href;
  return proxy;
};
