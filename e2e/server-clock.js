// Loaded into the server under test with `--import`, so that the product needs no switch for its clock.
import { shiftClock } from './shift-clock.js';

shiftClock(Number(process.env.CLOCK_OFFSET));
