/** Makes `Date` run from another moment, in Node or in a page. Timers keep their real pace. */
export function shiftClock(offset) {
  const shifted = (globalThis.shiftedClock ??= { RealDate: Date });
  const { RealDate } = shifted;
  const now = () => RealDate.now() + offset;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) => Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
    get: (target, name) => (name === 'now' ? now : target[name]),
  });
}

export const offsetTo = (instant) => Date.parse(instant) - (globalThis.shiftedClock?.RealDate ?? Date).now();
