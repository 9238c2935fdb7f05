/** Calls the listener with each storage key that another tab writes or removes. */
export function onOtherTabWrite(listener: (key: string) => void) {
  const handle = ({ key }: StorageEvent) => key && listener(key);
  window.addEventListener('storage', handle);
  return () => window.removeEventListener('storage', handle);
}
