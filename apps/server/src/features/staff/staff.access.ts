import { staffApi } from '@rollbook/core/staff/api';
import { newEmail } from '#testing/daycare';

export const access = [
  {
    endpoint: staffApi.invite,
    input: ({ bees }) => ({ body: { email: newEmail(), role: 'teacher', classIds: [bees.id] } }),
  },
];
