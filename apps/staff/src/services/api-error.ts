import type { FaultBody } from '@rollbook/core/shared/faults';

/** Every failed call ends as one of these. Status 0 means that our server did not answer. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: FaultBody['fields'];
  readonly values: FaultBody['values'];

  constructor(
    readonly status: number,
    /** The server's whole answer, which may hold more than the usual members. */
    readonly body: Omit<FaultBody, 'message'> & Record<string, unknown>,
  ) {
    super(body.code);
    this.code = body.code;
    this.fields = body.fields;
    this.values = body.values;
  }
}

export const isOffline = (error: unknown): boolean => error instanceof ApiError && error.status === 0;
