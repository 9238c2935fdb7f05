import type { ApiError } from '@/src/services/api-error';
import { refetch } from '@/src/services/queries';

/** For the `catch` of a deletion. What a colleague, or an attempt whose reply was lost, has deleted is no failure. */
export function unlessGone(error: ApiError) {
  if (error.code !== 'notFound') throw error;
  void refetch();
}
