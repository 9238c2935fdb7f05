/**
 * Keeps the last result for each object. A register and its parts keep their identity until they change, so one
 * class's mark recomputes nothing about the others.
 */
export function remembered<Source extends object, Rest extends unknown[], Result>(
  compute: (source: Source, ...rest: Rest) => Result,
) {
  const known = new WeakMap<Source, { rest: Rest; result: Result }>();
  return (source: Source, ...rest: Rest): Result => {
    const last = known.get(source);
    if (last?.rest.every((each, index) => each === rest[index])) return last.result;
    const result = compute(source, ...rest);
    known.set(source, { rest, result });
    return result;
  };
}
