import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { exportApi } from '@rollbook/core/attendance/export/api';
import { syncApi } from '@rollbook/core/attendance/sync/api';

const day = { from: '2027-03-01', to: '2027-03-01' };

export const access = [
  {
    endpoint: exportApi.file,
    role: 'staff',
    input: ({ bees }) => ({ query: { classId: bees.id, from: '2027-03-01', to: '2027-03-31' } }),
  },
  {
    endpoint: syncApi.sync,
    role: 'staff',
    own: true,
    input: ({ bees }) => ({ body: { wanted: [{ classId: bees.id, from: day.from }] } }),
  },
  {
    endpoint: attendanceApi.register,
    role: 'staff',
    input: ({ bees }) => ({ params: { classId: bees.id }, query: day }),
  },
  { endpoint: attendanceApi.records, role: 'staff', input: ({ bees }) => ({ query: { classId: bees.id, ...day } }) },
  {
    endpoint: attendanceApi.edit,
    role: 'staff',
    input: ({ bees, children }) => ({
      body: {
        id: randomUUID(),
        deviceId: 'tablet',
        kind: 'fill',
        classId: bees.id,
        date: day.from,
        childIds: [children[0].id],
      },
    }),
  },
];
