// What `npm run dev` runs again whenever the server's source is saved.
import { buildServer } from './build-server.js';

await buildServer();
await import('../bin/rollbook.js');
