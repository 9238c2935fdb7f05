import { editReplySchema, type Edit, type EditReply } from '@rollbook/core/attendance/edit-schema';
import type { DateRange } from '@rollbook/core/shared/dates';
import type { ApiError } from '@/src/services/api-error';

/** Calls to the server as the engine's user. A failure rejects with an `ApiError`. */
export interface Transport {
  sendEdit: (edit: Edit) => Promise<unknown>;
  readRegister: (classId: string, range: DateRange) => Promise<unknown>;
}

/** By our own code, since a network's filter may answer 403 too. */
export const isForbidden = (error: unknown) => (error as Partial<ApiError>).code === 'forbidden';

export type Answer = { reply: EditReply } | { refusal: string } | { again: 'retry' | 'pause' };

/** Only our own JSON with the edit's id is final. Anything else may be a captive portal or a proxy. */
export async function answerTo(edit: Edit, transport: Transport): Promise<Answer> {
  try {
    const reply = editReplySchema.safeParse(await transport.sendEdit(edit)).data;
    return reply?.id === edit.id ? { reply } : { again: 'retry' };
  } catch (error) {
    const { status = 0, body } = error as Partial<ApiError>;
    if (status === 401) return { again: 'pause' };
    if (body?.id !== edit.id || status < 400 || status === 429 || status >= 500) return { again: 'retry' };
    return { refusal: Object.values(body.fields ?? {})[0] ?? body.code };
  }
}
