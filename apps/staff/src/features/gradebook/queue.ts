import { gradebookApi } from '@rollbook/core/gradebook/api';
import type { Grade, Gradebook } from '@rollbook/core/gradebook/schema';
import { createOutbox, type Waiting } from '@/src/backlog/outbox';
import { runningQueue } from '@/src/backlog/running';
import { ApiError } from '@/src/services/api-error';
import { request } from '@/src/services/http';
import { queryClient, refetch } from '@/src/services/queries';
import { queuedGradeSchema, type QueuedGrade } from './queued-grade';

export type UnsentGrade = Waiting<QueuedGrade>;

export const subjectOf = ({ assessmentId, childId, field }: Pick<QueuedGrade, 'assessmentId' | 'childId' | 'field'>) =>
  `${assessmentId} ${childId} ${field}`;

function withGrade(book: Gradebook, grade: Grade): Gradebook {
  const items = book.items.map((item) =>
    item.id === grade.assessmentId
      ? { ...item, grades: [...item.grades.filter(({ childId }) => childId !== grade.childId), grade] }
      : item,
  );
  return { ...book, items };
}

/** Shows the stored grade at once. The averages follow with the next answer. */
async function send({ assessmentId, childId, field, text, seen }: QueuedGrade, signal: AbortSignal) {
  const body = { [field]: text, seen: { [field]: seen } };
  const grade = await request(gradebookApi.grade, { params: { assessmentId, childId }, body }, { signal });
  queryClient.setQueriesData<Gradebook>(
    { queryKey: [gradebookApi.list.path] },
    (book) => book && withGrade(book, grade),
  );
  void refetch(gradebookApi.list);
}

/** The signed-in user's grades that the server has not got. `useGradeQueue` has them by `subjectOf`. */
export const {
  useStore: useGradeQueue,
  start: startGradeQueue,
  current: gradeQueue,
} = runningQueue((given) =>
  createOutbox(
    {
      name: 'grades',
      schema: queuedGradeSchema,
      subjectOf,
      send,
      mayRetry: (error) =>
        error instanceof ApiError && (error.status === 0 || error.status === 429 || error.status >= 500),
      onSentElsewhere: () => refetch(gradebookApi.list),
    },
    given,
  ),
);
