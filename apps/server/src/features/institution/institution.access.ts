import { institutionApi } from '@rollbook/core/institution/api';

export const access = [
  { endpoint: institutionApi.places, role: 'account', own: true },
  { endpoint: institutionApi.locations, role: 'staff', own: true },
  {
    endpoint: institutionApi.create,
    role: 'account',
    own: true,
    input: () => ({ body: { name: 'Second', currency: 'EUR', locationName: 'Main', timeZone: 'UTC' } }),
  },
  { endpoint: institutionApi.update, role: 'manager', own: true, input: () => ({ body: { name: 'Little Oaks' } }) },
  {
    endpoint: institutionApi.addLocation,
    role: 'manager',
    own: true,
    input: () => ({ body: { name: 'Žižkov', timeZone: 'Europe/Prague' } }),
  },
  {
    endpoint: institutionApi.updateLocation,
    role: 'manager',
    input: ({ location }) => ({ params: { id: location.id }, body: location }),
  },
];
