import { rosterImportApi } from '@rollbook/core/roster-import/api';

export const access = [
  {
    endpoint: rosterImportApi.run,
    role: 'manager',
    input: ({ location }) => {
      const body = new FormData();
      body.set('locationId', location.id);
      body.set('file', new Blob(['First name,Last name,Born,Class\nNew,Child,2023-01-01,Bees']), 'list.csv');
      return { body };
    },
  },
];
