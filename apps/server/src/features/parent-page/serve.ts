import helmet from '@fastify/helmet';
import { isLanguage, type Language } from '@rollbook/core/locales/languages';
import { translator } from '@rollbook/core/locales/translator';
import { Fault, faults, faultText } from '@rollbook/core/shared/faults';
import { language, parseInput } from '@rollbook/core/shared/fields';
import type { Html } from '@rollbook/core/shared/html';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '#platform/app';
import { admitParent } from '#platform/http/parent-gate';
import { faultFor } from '#platform/http/route';
import { framed, LANGUAGE_ACTION, messagePage, STYLESHEET_PATH } from './frame';
import { notice } from './parts';
import type { Action, Refused, Section, Visit } from './section';
import { SECTIONS } from './sections';
import { buildStylesheet } from './stylesheet';

const MAX_FORM_BYTES = 128 * 1024;
const OURS = ["'self'"];
const NONE = ["'none'"];

const send = (reply: FastifyReply, status: number, page: Html) =>
  reply.code(status).type('text/html; charset=utf-8').send(page.toString());

const browserLanguage = (request: FastifyRequest): Language =>
  request.headers['accept-language']?.match(/\b[a-z]{2}\b/g)?.find(isLanguage) ?? 'en';

const actionOf = (section: Section | undefined, name: string | null): Action | undefined =>
  Object.entries(section?.actions ?? {}).find(([key]) => key === name)?.[1];

const sectionsFor = ({ parent }: Visit) => SECTIONS.filter((each) => parent.modules.includes(each.module));

async function pageOf(visit: Visit, section: Section | undefined, refused?: Refused) {
  const { language } = visit.parent;
  const t = translator('parentPage', language);
  const cause = refused && faultText(refused.fault.code, language, refused.fault.details.values);
  const done = actionOf(section, visit.query.get('done'))?.done(language);
  return framed(visit, sectionsFor(visit), section, [
    cause ? notice('bad', t('notSent', { cause })) : done && notice('good', done),
    section ? await section.render(visit, refused) : notice('neutral', t('nothingHere')),
  ]);
}

/** Carries out a form, and answers the query of the page to show next. */
async function act(visit: Visit, section: Section | undefined, name: string, form: URLSearchParams) {
  const { app, parent } = visit;
  const next = new URLSearchParams(visit.query);
  next.delete('done');
  await app.database.write(parent.institutionId, async (db) => {
    if (name === LANGUAGE_ACTION) {
      const chosen = parseInput(language, form.get('language'));
      await db.update('parents').set({ language: chosen }).where('id', '=', parent.parentId).execute();
      return;
    }
    const action = actionOf(section, name);
    if (!action) throw faults.notFound();
    await action.run({ ...visit, db }, form);
    next.set('done', name);
  });
  return next;
}

/** The parent's page: `/p/TOKEN` shows the first section, and `/p/TOKEN/name` any of them. */
export async function serveParentPage(server: FastifyInstance, app: App) {
  await server.register(helmet, {
    referrerPolicy: { policy: 'no-referrer' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: OURS,
        scriptSrc: NONE,
        objectSrc: NONE,
        baseUri: NONE,
        formAction: OURS,
        frameAncestors: NONE,
      },
    },
  });

  server.removeAllContentTypeParsers();
  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string', bodyLimit: MAX_FORM_BYTES },
    // Browsers send a line break as two characters but count it as one against `maxlength`.
    (_, body, done) => done(null, new URLSearchParams(body.replaceAll('%0D%0A', '%0A'))),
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

  let stylesheet: Promise<string> | undefined;
  server.get(STYLESHEET_PATH, async (_, reply) =>
    reply
      .type('text/css; charset=utf-8')
      .header('cache-control', 'public, max-age=600')
      .send(await (stylesheet ??= buildStylesheet())),
  );

  server.route<{ Params: { '*': string }; Querystring: Record<string, string>; Body?: URLSearchParams }>({
    method: ['GET', 'POST'],
    url: '/p/*',
    onRequest: async (_, reply) =>
      void reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' }),
    async handler(request, reply) {
      // Mail and chat apps often take the punctuation after a link along.
      const [, token = '', name] = /^([\w-]*)(?:\/(\w+))?/.exec(request.params['*']) ?? [];
      const parent = await admitParent(app, request, token);
      if (!parent) {
        const language = browserLanguage(request);
        const t = translator('parentPage', language);
        return send(reply, 404, messagePage(language, t('deadTitle'), t('deadText')));
      }

      const db = app.database.read(parent.institutionId);
      const visit = {
        app,
        now: app.clock(),
        db,
        parent,
        home: `/p/${token}`,
        query: new URLSearchParams(request.query),
      };
      const section = sectionsFor(visit).find((each) => !name || each.name === name);
      if (request.method !== 'POST')
        return name && !section ? reply.redirect(visit.home, 303) : send(reply, 200, await pageOf(visit, section));

      const form = request.body ?? new URLSearchParams();
      const action = form.get('action') ?? '';
      try {
        const next = await act(visit, section, action, form);
        return reply.redirect(
          `${visit.home}${section ? `/${section.name}` : ''}${next.size > 0 ? `?${next}` : ''}`,
          303,
        );
      } catch (fault) {
        if (!(fault instanceof Fault)) throw fault;
        return send(reply, fault.status, await pageOf(visit, section, { action, form, fault }));
      }
    },
  });
}
