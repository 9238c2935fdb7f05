import { reportsApi } from '@rollbook/core/reports/api';

export const access = Object.values(reportsApi).map((endpoint) => ({
  endpoint,
  role: 'manager',
  input: ({ location }) => ({ query: { locationId: location.id } }),
}));
