import * as z from 'zod';
import { mediaSchema } from '../media/schema';
import { defineFaults } from '../shared/faults';
import { id, instant, text } from '../shared/fields';

export const MAX_MESSAGE_LENGTH = 5000;
export const MAX_EMERGENCY_LENGTH = 500;
export const SMS_PER_DAY = 5;

export const chatFaults = defineFaults({
  smsLimit: 429,
  clientIdUsed: 409,
});

export const messageSchema = z.object({
  /** Rises within an institution, in the order in which messages were committed. */
  id: z.int(),
  conversationId: id,
  clientId: id,
  /** A user's id, or a parent's. */
  authorId: id,
  authorName: z.string(),
  fromParent: z.boolean(),
  body: z.string(),
  media: mediaSchema.nullable(),
  createdAt: instant,
});
export type Message = z.output<typeof messageSchema>;

export const conversationSchema = z.object({
  id,
  childId: id,
  childName: z.string(),
  /** The child's present class, whose channel carries the thread's events. After a leaving it is the last class. */
  chatChannelId: id,
  className: z.string(),
  timeZone: z.string(),
  urgent: z.boolean(),
  /** The parents' ids, and the member ids of the class's teachers and of the managers. */
  participantIds: z.array(id),
  lastMessage: messageSchema.nullable(),
});
export type Conversation = z.output<typeof conversationSchema>;

export const listedConversationSchema = conversationSchema.extend({ unread: z.boolean() });
export type ListedConversation = z.output<typeof listedConversationSchema>;

/** An urgent thread that still needs attention. `firstMessage` is null once its author has been erased. */
const openEmergencySchema = listedConversationSchema.extend({ firstMessage: messageSchema.nullable() });
export type OpenEmergency = z.output<typeof openEmergencySchema>;

export const overviewSchema = z.object({ unreadThreads: z.int(), emergencies: z.array(openEmergencySchema) });

const smsResultSchema = z.object({
  parentId: id,
  /** The number as it was when the SMS was written. */
  phone: z.string(),
  /** `sent` means that the gateway passed it on, `queued` that it may still go, and `failed` that nobody tries again. */
  status: z.enum(['sent', 'queued', 'failed', 'noGateway', 'overLimit']),
  /** A `held` one is queued in the gateway itself. An `unconfirmed` one failed to get an answer, and may have gone. */
  detail: z.enum(['held', 'unconfirmed']).optional(),
});
export type SmsResult = z.output<typeof smsResultSchema>;

/** Whether the result is going to change. What becomes of an SMS that the gateway holds is never known. */
export const isUnderWay = ({ status, detail }: SmsResult) => status === 'queued' && detail === undefined;

export const threadSchema = conversationSchema.extend({
  parents: z.array(
    z.object({
      id,
      name: z.string(),
      phone: z.string().nullable(),
      /** What became of the mail about the emergency. Null when there was none. */
      mail: z.enum(['queued', 'sent', 'failed']).nullable(),
      /** The emergency is recent, and no SMS about it is known to have gone or to be waiting for this number. */
      canResend: z.boolean(),
    }),
  ),
  /** Of an urgent thread's SMS, the latest for each phone. */
  results: z.array(smsResultSchema),
});
export type Thread = z.output<typeof threadSchema>;

export const newMessageSchema = z
  .object({ clientId: id, body: text(MAX_MESSAGE_LENGTH).default(''), mediaId: id.nullable().default(null) })
  .refine(({ body, mediaId }) => body !== '' || mediaId !== null, { path: ['body'], message: 'required' });
export type NewMessage = z.output<typeof newMessageSchema>;

export const emergencySchema = z.object({
  /** Made by the client, so that a retry opens no second thread and sends no second SMS. */
  id: id.optional(),
  childId: id,
  body: text(MAX_EMERGENCY_LENGTH).min(1),
});
export type Emergency = z.output<typeof emergencySchema>;

/** A message's id in a query string. */
export const position = z.coerce.number<string>().int().min(0);

export const messageQuerySchema = z
  .object({ cursor: position.optional(), after: position.optional() })
  .refine(({ cursor, after }) => cursor === undefined || after === undefined, { path: ['after'], message: 'badValue' });
export type MessageQuery = z.output<typeof messageQuerySchema>;
