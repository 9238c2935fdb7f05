import { timetableApi } from '@rollbook/core/timetable/api';

let hour = 10;

/** Each at an hour of its own, as they share a teacher. */
const music = ({ teacher, bees }) => ({
  classId: bees.id,
  weekday: 1,
  startTime: `${++hour}:00`,
  endTime: `${hour}:45`,
  subject: 'Music',
  teacherId: teacher.memberId,
  remoteUrl: 'https://meet.example.com/bees',
});

async function existing(world) {
  const { id } = await world.manager.call(timetableApi.create, { body: music(world) });
  return { params: { id } };
}

export const access = [
  { endpoint: timetableApi.list, role: 'staff', own: true, input: async (world) => void (await existing(world)) },
  { endpoint: timetableApi.teachers, role: 'staff', own: true },
  { endpoint: timetableApi.create, role: 'staff', input: (world) => ({ body: music(world) }) },
  {
    endpoint: timetableApi.update,
    role: 'staff',
    input: async (world) => ({ ...(await existing(world)), body: music(world) }),
  },
  { endpoint: timetableApi.remove, role: 'staff', input: existing },
  { endpoint: timetableApi.start, role: 'staff', input: existing },
];
