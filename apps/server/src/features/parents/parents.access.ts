import { parentsApi } from '@rollbook/core/parents/api';

const aParent = ({ children }) => ({ params: { id: children[1].parentIds[0] } });

export const access = [
  { endpoint: parentsApi.link, input: aParent },
  { endpoint: parentsApi.linkState, input: aParent },
  { endpoint: parentsApi.revokeLink, input: aParent },
  { endpoint: parentsApi.invite, input: ({ children }) => ({ body: { parentIds: children[1].parentIds } }) },
];
