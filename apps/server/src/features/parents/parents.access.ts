import { parentsApi } from '@rollbook/core/parents/api';

export const access = [
  { endpoint: parentsApi.link, input: ({ children }) => ({ params: { id: children[1].parentIds[0] } }) },
];
