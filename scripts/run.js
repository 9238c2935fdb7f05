// Installs and builds what is missing, then acts as the `rollbook` command.
await import('./build.js');
await import('../bin/rollbook.js');
