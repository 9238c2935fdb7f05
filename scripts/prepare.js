// npm runs this before it packs the project, and when it installs it from a git address.
import { existsSync } from 'node:fs';
import { buildServer } from './build-server.js';
import { buildWeb } from './build-web.js';
import { install } from './steps.js';

// It also runs after the install that our own scripts start, and those go on to build with progress shown.
if (process.env.ROLLBOOK_INSTALLING) process.exit(0);

if (!existsSync(new URL('../node_modules/expo', import.meta.url))) await install();
await buildServer();
await buildWeb();
