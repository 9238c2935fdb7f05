export const startSync = (_userId: string) => () => {};
