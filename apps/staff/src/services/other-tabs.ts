/** A phone runs one copy of the app, so nothing else ever changes its storage. */
export const onOtherTabWrite = (_listener: (key: string) => void) => () => {};
