// Import this first. It takes away what Node has and Hermes lacks, then loads the app's polyfills as the app does.
delete (Intl as any).PluralRules;
delete (globalThis as any).crypto;
jest.mock('expo-crypto', () => ({
  getRandomValues: (array) => jest.requireActual('node:crypto').webcrypto.getRandomValues(array),
}));
jest.requireActual('@/src/services/polyfills');
