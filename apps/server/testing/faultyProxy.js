import {once} from 'node:events';
import {connect, createServer} from 'node:net';

const STALL_MS = 1500;

const FAULTS = {
  drop: (link) => link.forEach((end) => end.destroy()),
  stall: (link) => {
    link.forEach((end) => end.pause());
    setTimeout(() => link.forEach((end) => end.resume()), STALL_MS).unref();
  },
  // Requests still arrive, but no answer or close ever comes back.
  halfOpen: ([client, server]) => {
    server.unpipe(client).resume();
    server.removeAllListeners('close');
  },
};

// Stands between clients and a server on loopback, and harms a link when told to.
export const startFaultyProxy = async (port) => {
  const links = new Set();
  const proxy = createServer((client) => {
    const server = connect(port, '127.0.0.1');
    const link = [client, server];
    links.add(link);
    link.forEach((end) => end.setNoDelay().on('error', () => {}));
    client.pipe(server).pipe(client);
    server.on('close', () => client.destroy());
    client.on('close', () => links.delete(link) && server.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    harm: (fault, pick) =>
      links.size > 0 && FAULTS[fault]([...links][pick % links.size]),
    stop: () => {
      links.forEach(FAULTS.drop);
      proxy.close();
    },
  };
};
