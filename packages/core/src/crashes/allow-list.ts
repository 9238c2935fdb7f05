import * as z from 'zod';

const MOST_FRAMES = 100;
const MOST_CAUSES = 5;
const MOST_IMAGES = 200;

/** A value that does not fit is left out, and the rest of the report stands. */
const maybe = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const like = (pattern: RegExp) => z.string().max(200).regex(pattern);

/** The last `most` items that fit. */
const those = <Schema extends z.ZodType>(schema: Schema, most: number) =>
  z.array(z.unknown()).transform((items) => items.slice(-most).flatMap((item) => schema.safeParse(item).data ?? []));

const symbol = like(/^[\w$.<>]+$/);
const address = like(/^0x[\da-f]+$/i);

/** The file's own name. Folders, hosts and queries can hold ids and tokens. */
const codeFile = z
  .string()
  .transform((path) => path.split(/[?#]/)[0]?.split('/').at(-1))
  .pipe(like(/^[\w.+[\]-]+\.(js|jsbundle|bundle|java|kt)$/));

/** A line of an error's message can pass for a frame, so a frame must point into code. */
const frame = z.union([
  z.object({
    filename: codeFile,
    lineno: z.int(),
    colno: maybe(z.int()),
    function: maybe(symbol),
    module: maybe(symbol),
  }),
  z.object({ instruction_addr: address, image_addr: maybe(address) }),
]);

const exception = z.object({
  type: like(/^([\w$.]*(Error|Exception|Rejection)|SIG[A-Z]+|EXC_[A-Z_]+|ApplicationNotResponding)$/).catch('Error'),
  mechanism: maybe(z.object({ type: symbol, handled: maybe(z.boolean()) })),
  stacktrace: maybe(z.object({ frames: those(frame, MOST_FRAMES) })),
});

/** What turns a native address back into a line of code. */
const image = z.object({
  type: z.enum(['macho', 'elf']),
  debug_id: like(/^[\da-f-]+$/i),
  image_addr: address,
  image_size: maybe(z.int()),
});

const crash = z.object({
  event_id: like(/^[\da-f]{32}$/),
  timestamp: maybe(z.union([z.number(), z.iso.datetime()])),
  platform: maybe(z.enum(['javascript', 'cocoa', 'java', 'native'])),
  level: maybe(z.enum(['fatal', 'error'])),
  release: maybe(like(/^rollbook@[\d.]+$/)),
  environment: maybe(z.enum(['web', 'ios', 'android'])),
  exception: z.object({ values: those(exception, MOST_CAUSES) }),
  debug_meta: maybe(z.object({ images: those(image, MOST_IMAGES) })),
});
export type Crash = z.output<typeof crash>;

/**
 * All that a Sentry event may say: the kind of error and where in the code it happened. Messages, breadcrumbs,
 * addresses, the user and the device are never copied. Null for an event that is no exception.
 */
export const allowedPartOf = (event: unknown): Crash | null => crash.safeParse(event).data ?? null;
