import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { isLanguage, type Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { Fault, faultText } from '@rollbook/core/shared/faults';
import type { Html } from '@rollbook/core/shared/html';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '#platform/app';
import { admitParent } from '#platform/http/parent-gate';
import { faultFor } from '#platform/http/route';
import { SCRIPT, STYLESHEET } from './assets';
import { FILE_PARTS, signedAddress } from './files';
import { findAction, MAX_FORM_BYTES, parseForm, submit, takeConfirmation } from './forms';
import { framed, messagePage } from './frame';
import { REFRESH_HEADER } from './live-script';
import { notice } from './parts';
import { isOn, type Refused, type Section, type Visit } from './section';
import { SECTIONS } from './sections';
import { PRINTED_INVOICE, printedInvoice } from './sections/invoices';
import { today } from './sections/today';

const OURS = ["'self'"];
const NONE = ["'none'"];

type PageRequest = { Params: { '*': string }; Querystring: Record<string, string>; Body?: URLSearchParams };

const send = (reply: FastifyReply, status: number, page: Html | string) =>
  reply.code(status).type('text/html; charset=utf-8').send(page.toString());

const browserLanguage = (request: FastifyRequest): Language =>
  request.headers['accept-language']?.match(/\b[a-z]{2}\b/g)?.find(isLanguage) ?? 'en';

async function pageOf(visit: Visit, section: Section, refused?: Refused) {
  const { language } = visit.parent;
  const cause = refused && faultText(refused.fault.code, language, refused.fault.details.values);
  const done = !refused && (await takeConfirmation(visit));
  return framed(visit, section, [
    cause ? notice('bad', translator('parentPage', language)('notSent', { cause })) : done && notice('good', done),
    await section.render(visit, refused),
  ]);
}

async function answerForm(visit: Visit, section: Section, request: FastifyRequest<PageRequest>, reply: FastifyReply) {
  const form = request.body ?? new URLSearchParams();
  try {
    return reply.redirect(await submit(visit, section, request, form), 303);
  } catch (fault) {
    if (!(fault instanceof Fault)) throw fault;
    const action = form.get('action') ?? '';
    const shown = findAction(visit, action)?.section ?? section;
    return send(reply, fault.status, await pageOf(visit, shown, { action, form, fault }));
  }
}

async function answer(app: App, request: FastifyRequest<PageRequest>, reply: FastifyReply) {
  // Mail and chat apps often take the punctuation after a link along.
  const [, token = '', name = today.name, id] = /^([\w-]*)(?:\/(\w+)(?:\/([\w-]+))?)?/.exec(request.params['*']) ?? [];
  const parent = await admitParent(app, request, token);
  if (!parent) {
    const language = browserLanguage(request);
    const t = translator('parentPage', language);
    return send(reply, 404, messagePage(language, t('deadTitle'), t('deadText')));
  }

  const visit = {
    app,
    now: app.clock(),
    db: app.database.read(parent.institutionId),
    parent,
    home: `/p/${token}`,
    query: new URLSearchParams(request.query),
    isRefresh: REFRESH_HEADER in request.headers,
  };
  const section = SECTIONS.find((each) => each.name === name && isOn(visit, each));
  if (request.method === 'POST') return answerForm(visit, section ?? today, request, reply);

  const part = FILE_PARTS.find((each) => each === name);
  if (part && id) return reply.redirect(await signedAddress(visit, id, part), 302);
  if (name === PRINTED_INVOICE.name && id) return send(reply, 200, await printedInvoice(visit, id));
  return section ? send(reply, 200, await pageOf(visit, section)) : reply.redirect(visit.home, 303);
}

/** The parent's page: `/p/TOKEN` shows Today, and `/p/TOKEN/name` any section. */
export async function serveParentPage(server: FastifyInstance, app: App) {
  await server.register(helmet, {
    referrerPolicy: { policy: 'no-referrer' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: OURS,
        scriptSrc: OURS,
        // Safari before 15.4 does not take the site's own socket for 'self'.
        connectSrc: [...OURS, () => app.publicUrl().replace('http', 'ws')],
        styleSrc: [...OURS, PRINTED_INVOICE.styleHash],
        objectSrc: NONE,
        baseUri: NONE,
        formAction: OURS,
        frameAncestors: NONE,
      },
    },
  });

  server.removeAllContentTypeParsers();
  await server.register(multipart);
  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: MAX_FORM_BYTES },
    (_, body, done) => done(null, parseForm(body)),
  );

  server.setErrorHandler((error, request, reply) => {
    const { status, code } = faultFor(error);
    if (status >= 500) app.log.error({ err: error, route: '/p' }, 'A request failed');
    const language = browserLanguage(request);
    return send(
      reply,
      status,
      messagePage(language, faultText(code, language), translator('parentPage', language)('failedText')),
    );
  });

  for (const { path, type, content } of [STYLESHEET, SCRIPT])
    server.get(path, (_, reply) => reply.type(type).header('cache-control', 'public, max-age=31536000').send(content));

  server.route<PageRequest>({
    method: ['GET', 'POST'],
    url: '/p/*',
    onRequest: async (_, reply) =>
      void reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' }),
    handler: (request, reply) => answer(app, request, reply),
  });
}
