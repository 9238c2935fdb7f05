// Runs the server and Expo's development server behind one address. Both follow the source as it is saved.
import { spawn } from 'node:child_process';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { createProxyServer } from 'http-proxy-3';
import { EXPO_ENV, root } from './steps.js';

const port = Number(process.env.PORT ?? 4400);
const [serverPort, appPort] = [port + 1, port + 2];
const address = `http://localhost:${port}`;

const start = (args, cwd, env) =>
  spawn(process.execPath, args, { cwd, stdio: ['ignore', 'inherit', 'inherit'], env: { ...process.env, ...env } });

const children = [
  start(
    [
      '--watch-path=apps/server/src',
      '--watch-path=packages/core/src',
      '--watch-preserve-output',
      'scripts/dev-server.js',
      'serve',
    ],
    root,
    {
      PORT: serverPort,
      PUBLIC_URL: address,
      OPEN_SIGNUP: 'true',
      DATA_DIR: join(root, '.cache/dev-data'),
    },
  ),
  start([join(root, 'node_modules/expo/bin/cli'), 'start', '--port', appPort], join(root, 'apps/staff'), {
    ...EXPO_ENV,
    NODE_ENV: 'development',
  }),
];
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => {
    for (const child of children) child.kill(signal);
    process.exit(0);
  });
}

// While either side restarts, its calls fail as they would with the network down.
const proxy = createProxyServer().on('error', (_error, _request, response) => response.destroy());
const targetOf = ({ url }) => ({ target: `http://localhost:${/^\/(api|p)\//.test(url) ? serverPort : appPort}` });
createServer((request, response) => proxy.web(request, response, targetOf(request)))
  .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, targetOf(request)))
  .listen(port, '127.0.0.1', () => console.log(`Open ${address}`));
