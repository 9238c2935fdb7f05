import { historyApi } from '@rollbook/core/attendance/history/api';

export const access = [
  {
    endpoint: historyApi.childDays,
    role: 'staff',
    input: ({ children }) => ({ params: { id: children[0].id }, query: { from: '2027-03-01', to: '2027-03-31' } }),
  },
  { endpoint: historyApi.childHistory, role: 'staff', input: ({ children }) => ({ params: { id: children[0].id } }) },
];
