import { contactsApi } from '@rollbook/core/contacts/api';

const aParent = ({ children }) => ({ params: { id: children[1].parentIds[0] } });

export const access = [
  { endpoint: contactsApi.list, role: 'manager', input: ({ location }) => ({ query: { locationId: location.id } }) },
  {
    endpoint: contactsApi.addLinks,
    role: 'manager',
    input: ({ children }) => ({ body: { parentIds: children[1].parentIds } }),
  },
  { endpoint: contactsApi.parted, role: 'manager', own: true },
  { endpoint: contactsApi.acknowledgeParted, role: 'manager', own: true },
  { endpoint: contactsApi.link, role: 'manager', input: aParent },
  { endpoint: contactsApi.linkState, role: 'manager', input: aParent },
  { endpoint: contactsApi.revokeLink, role: 'manager', input: aParent },
  {
    endpoint: contactsApi.invite,
    role: 'manager',
    input: ({ children }) => ({ body: { parentIds: children[1].parentIds } }),
  },
];
