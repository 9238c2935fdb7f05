import { settingsApi } from '@rollbook/core/settings/api';

export const access = [
  {
    endpoint: settingsApi.switchModule,
    role: 'manager',
    input: () => ({ params: { name: 'reports' }, body: { enabled: true } }),
    own: true,
  },
];
