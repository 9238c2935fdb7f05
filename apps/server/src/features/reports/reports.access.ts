import { reportsApi } from '@rollbook/core/reports/api';

export const access = [
  { endpoint: reportsApi.attendance, input: ({ location }) => ({ query: { locationId: location.id } }) },
];
