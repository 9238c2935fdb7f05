// Workers and the tests that spawn the command run from the built server.
export { buildServer as setup } from '../../../scripts/build-server.js';
