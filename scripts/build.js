import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';
import { install } from './steps.js';

await install();
await buildServer();
await buildWeb();
