import { inTurn, type Device } from './queue/device';

const turns = new Map<string, ReturnType<typeof inTurn>>();

/** A phone runs one copy of the app, but a stopped engine may still be finishing when the next one starts. */
export const lock: Device['lock'] = (name, work) => {
  const turn = turns.get(name) ?? inTurn();
  turns.set(name, turn);
  return turn(work);
};
