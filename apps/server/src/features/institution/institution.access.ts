import { institutionApi } from '@rollbook/core/institution/api';

export const access = [
  { endpoint: institutionApi.places, own: true },
  { endpoint: institutionApi.locations, own: true },
  {
    endpoint: institutionApi.create,
    own: true,
    input: () => ({ body: { name: 'Second', currency: 'EUR', locationName: 'Main', timeZone: 'UTC' } }),
  },
];
