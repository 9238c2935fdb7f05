import { oversightApi } from '@rollbook/core/oversight/api';

export const access = [
  {
    endpoint: oversightApi.childDays,
    input: ({ children }) => ({ params: { id: children[0].id }, query: { from: '2027-03-01', to: '2027-03-31' } }),
  },
  { endpoint: oversightApi.childHistory, input: ({ children }) => ({ params: { id: children[0].id } }) },
];
