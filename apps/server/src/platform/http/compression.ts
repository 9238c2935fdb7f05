import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/**
 * A JSON member that holds a token or a private link. A user's text cannot look like one, because its quotation marks
 * are escaped. A lesson's `remoteUrl` was typed by a teacher and opens nothing on this server.
 */
const SECRET = /(?:[Tt]oken|[Ll]ink|"url|(?<!remote)Url)":"/;

/**
 * Compresses answers that are text. Files are left alone, and so are answers with a secret, whose compressed length
 * would let somebody who can put text beside the secret guess it.
 */
export async function compressAnswers(server: FastifyInstance) {
  server.addHook('onSend', (request, _, payload, done) => {
    if (typeof payload !== 'string' || SECRET.test(payload)) request.headers['x-no-compression'] = 'true';
    done();
  });
  await server.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 500,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 18 } },
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
}
