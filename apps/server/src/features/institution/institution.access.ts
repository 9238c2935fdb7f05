import { institutionApi } from '@rollbook/core/institution/api';

export const access = [
  { endpoint: institutionApi.places, own: true },
  { endpoint: institutionApi.locations, own: true },
  {
    endpoint: institutionApi.create,
    own: true,
    input: () => ({ body: { name: 'Second', currency: 'EUR', locationName: 'Main', timeZone: 'UTC' } }),
  },
  {
    endpoint: institutionApi.addLocation,
    own: true,
    input: () => ({ body: { name: 'Žižkov', timeZone: 'Europe/Prague' } }),
  },
  {
    endpoint: institutionApi.updateLocation,
    input: ({ location }) => ({ params: { id: location.id }, body: location }),
  },
];
