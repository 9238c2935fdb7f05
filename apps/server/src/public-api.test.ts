import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { sampleImage, samplePdf } from '#testing/media';
import { startSmsGateway } from '#testing/sms';

// What outside programs rely on. Paths and fields are spelled out here, not taken from core, so that a rename fails.

const gateway = await startSmsGateway();
const server = useTestServer({ SMS_URL: gateway.url });
afterAll(() => gateway.close());

const [YESTERDAY, TODAY, TOMORROW] = ['2027-02-28', '2027-03-01', '2027-03-02'];
const UUID = expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
const TEXT = expect.stringMatching(/./);
const TOKENS = { accessToken: TEXT, refreshToken: TEXT };
const password = 'correct horse battery';

/** Takes "METHOD /path". As a script would, it sends the JSON content type also when there is no body. */
const as = (token?) =>
  async function call(route, body?) {
    const [method, path] = route.split(' ');
    const isForm = body instanceof FormData;
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(!isForm && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  };

async function ok(answer) {
  const { status, body } = await answer;
  expect(status, JSON.stringify(body)).toBeLessThan(300);
  return body;
}

const refusal = (status, more = {}) => ({ status, body: { code: TEXT, message: TEXT, ...more } });

function multipart(fields, bytes) {
  const form = new FormData();
  for (const [name, value] of Object.entries<string>(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), 'upload');
  return form;
}

let email, manager, institution, locationId, classId, anna, ben;
let phones = 0;

const addChild = (firstName, parents) =>
  ok(
    manager('POST /children', {
      classId,
      firstName,
      lastName: 'Adler',
      birthDate: '2022-05-04',
      startsOn: '2027-01-04',
      parents,
    }),
  );

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  manager = as((await ok(as()('POST /auth/accounts', { name: 'Marta', email, password }))).accessToken);
  institution = await ok(
    manager('POST /institutions', { name: 'Oaks', currency: 'EUR', locationName: 'Main', timeZone: 'Europe/Prague' }),
  );
  locationId = (await ok(manager('GET /locations'))).items[0].id;
  classId = (await ok(manager('POST /classes', { name: 'Bees', locationId }))).id;
  anna = await addChild('Anna', [{ name: 'Laura Adler', phone: `+420601${555000 + phones++}` }]);
  ben = await addChild('Ben', [{ name: 'Mark Adler', email: 'mark@example.com' }]);
});

const edit = (fields, who = manager) =>
  who('POST /attendance/edits', { id: randomUUID(), deviceId: 'script', ...fields });
const mark = (marks, date = TODAY) => edit({ kind: 'mark', classId, date, marks });
const records = async (from = TODAY, to = from) =>
  (await ok(manager(`GET /attendance?classId=${classId}&from=${from}&to=${to}`))).items;
const enrolled = async (query) => (await ok(manager(`GET /children?${query}`))).items.map((child) => child.firstName);
const linkOf = (child) => ok(manager(`POST /parents/${child.parentIds[0]}/link`));

describe('accounts and staff', () => {
  it('answers health, and lists these routes in its OpenAPI document', async () => {
    expect((await as()('GET /health')).status).toBe(200);
    const { paths } = await ok(as()('GET /openapi.json'));
    const documented = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/^\/api/, '')}`),
    );
    const promised = `GET /health, POST /auth/accounts, POST /auth/session, POST /auth/refresh, POST /institutions,
      GET /locations, GET /classes, POST /classes, POST /members, DELETE /members/{id}, POST /children, GET /children,
      POST /children/moves, POST /closures, POST /parents/{id}/link, POST /parent/absence-requests,
      GET /absence-requests, GET /attendance, POST /attendance/edits, GET /reports/attendance, POST /roster-imports,
      POST /invoices, GET /invoices, POST /invoices/{id}/send, POST /invoices/{id}/remind, POST /invoices/{id}/pay,
      POST /invoices/{id}/void, POST /media, POST /chat/emergency`;
    expect(documented).toEqual(expect.arrayContaining(promised.split(/,\s+/)));
  });

  it('signs in and refreshes', async () => {
    const signIn = (password) => as()('POST /auth/session', { provider: 'password', email, password });
    expect(await signIn('not the password')).toMatchObject(refusal(401));
    const session = await ok(signIn(password));
    expect(session).toMatchObject(TOKENS);
    const renewed = await ok(as()('POST /auth/refresh', { refreshToken: session.refreshToken }));
    expect(renewed).toMatchObject(TOKENS);
    await ok(as(renewed.accessToken)('GET /classes'));
    expect(await as()('GET /classes')).toMatchObject(refusal(401));
  });

  it('answers with the records that it made, and names a bad field', async () => {
    expect(institution).toMatchObject({ id: UUID, name: 'Oaks', currency: 'EUR', createdAt: TEXT });
    expect(institution.enabledModules).toContain('attendance');
    expect(await ok(manager('GET /locations'))).toMatchObject({
      items: [{ id: UUID, institutionId: institution.id, name: 'Main', timeZone: 'Europe/Prague' }],
    });
    const owls = { name: 'Owls', locationId };
    expect(await ok(manager('POST /classes', owls))).toMatchObject({
      id: UUID,
      ...owls,
      teacherIds: [],
      archived: false,
    });
    const closure = { locationId, from: '2027-04-01', to: '2027-04-05', name: 'Easter' };
    expect(await ok(manager('POST /closures', closure))).toMatchObject({ id: UUID, ...closure });
    expect(await manager('POST /classes', { locationId })).toMatchObject(refusal(422, { fields: { name: TEXT } }));
    expect(await manager('GET /no-such-thing')).toMatchObject(refusal(404));
  });

  it('invites a teacher to one class, and removes her', async () => {
    const owls = await ok(manager('POST /classes', { name: 'Owls', locationId }));
    const invited = { email: `${randomUUID()}@example.com`, role: 'teacher', locationIds: [locationId] };
    const member = await ok(manager('POST /members', { ...invited, classIds: [owls.id] }));
    expect(member).toMatchObject({ id: UUID, institutionId: institution.id, ...invited, status: 'invited' });
    const { inviteToken, inviteUrl } = member;
    expect(inviteUrl).toContain(inviteToken);
    const joined = await ok(
      as()('POST /auth/accounts', { name: 'Tereza', email: invited.email, password, inviteToken }),
    );
    const teacher = as(joined.accessToken);
    expect((await ok(teacher('GET /classes'))).items).toMatchObject([{ id: owls.id, teacherIds: [member.id] }]);
    expect(await teacher('GET /invoices')).toMatchObject(refusal(403));
    const id = randomUUID();
    const fill = { id, kind: 'fill', classId, date: TODAY, childIds: [anna.id] };
    expect(await edit(fill, teacher)).toMatchObject(refusal(403, { id }));

    await ok(manager(`DELETE /members/${member.id}`));
    expect(await teacher('GET /classes')).toMatchObject(refusal(401));
  });
});

describe('children', () => {
  it('enrols from today by default, and a move leaves earlier days as they were', async () => {
    const cara = { classId, firstName: 'Cara', lastName: 'Adler', birthDate: '2022-01-02' };
    expect(await ok(manager('POST /children', { ...cara, parents: [] }))).toMatchObject({
      id: UUID,
      ...cara,
      parentIds: [],
    });
    const owls = await ok(manager('POST /classes', { name: 'Owls', locationId }));
    await ok(manager('POST /children/moves', { childIds: [anna.id], classId: owls.id, from: YESTERDAY }));
    await ok(manager('POST /children/moves', { childIds: [ben.id], classId: null, from: TOMORROW }));
    expect(await enrolled(`classId=${classId}&date=2027-02-27`)).toEqual(['Anna', 'Ben']);
    expect(await enrolled(`classId=${classId}`)).toEqual(['Ben', 'Cara']);
    expect(await enrolled(`classId=${classId}&date=${TOMORROW}`)).toEqual(['Cara']);
    expect(await enrolled(`classId=${owls.id}`)).toEqual(['Anna']);
  });

  it('imports a list only when told to and with no question open', async () => {
    const list =
      'Name,Date of birth,Class,Parent,Email\nIris Moss,04/03/2022,Foxes,Pat Moss,pat@example.com\nNo Date,,Foxes,,';
    const send = (fields) => ok(manager('POST /roster-imports', multipart({ locationId, ...fields }, list)));
    const classes = async () => (await ok(manager('GET /classes'))).items;
    const asked = await send({ commit: 'true' });
    expect(asked.questions.map(({ field }) => field)).toContain('dateOrder');
    const answers = { encoding: 'utf-8', dateOrder: 'dmy', nameOrder: 'givenFirst' };
    const parents = [{ name: 'Pat Moss', email: 'pat@example.com' }];
    expect(await send(answers)).toMatchObject({
      children: [{ firstName: 'Iris', lastName: 'Moss', birthDate: '2022-03-04', className: 'Foxes', parents }],
      problems: [{ row: 3, code: TEXT }],
      questions: [],
    });
    expect(await classes()).toHaveLength(1);
    await send({ ...answers, commit: 'true' });
    expect(await enrolled(`classId=${(await classes()).find(({ name }) => name === 'Foxes').id}`)).toEqual(['Iris']);

    const classless = 'First name,Last name,Date of birth\nZoe,Young,2022-03-04';
    await ok(manager('POST /roster-imports', multipart({ locationId, classId, commit: 'true' }, classless)));
    expect(await enrolled(`classId=${classId}`)).toContain('Zoe');
  });
});

describe('attendance', () => {
  it('marks, fills and clears, and lets the later stamp win', async () => {
    const id = randomUUID();
    const sick = { childId: anna.id, status: 'absent', reason: 'sick', note: 'Fever' };
    const first = await ok(edit({ id, kind: 'mark', classId, date: TODAY, marks: [{ ...sick, base: null }] }));
    expect(first).toMatchObject({ id, conflicts: [], refused: [], records: [sick] });
    const [record] = await records();
    expect(record).toMatchObject({ ...sick, id: UUID, date: TODAY, approval: 'none', stamp: expect.anything() });

    const filled = await ok(edit({ kind: 'fill', classId, date: TODAY, childIds: [anna.id, ben.id] }));
    expect(filled.conflicts).toMatchObject([{ childId: anna.id }]);
    const present = [{ childId: anna.id, status: 'present', base: null }];
    const stale = await ok(edit({ kind: 'mark', deviceId: 'another', classId, date: TODAY, marks: present }));
    expect(stale).toMatchObject({ conflicts: [{ childId: anna.id }], records: [sick] });
    await ok(mark([{ childId: anna.id, status: null, base: record.stamp }]));
    expect(await records()).toMatchObject([{ childId: ben.id, status: 'present' }]);
  });

  it('refuses a bad edit with its id, and stores the rest beside a child who is not enrolled', async () => {
    const id = randomUUID();
    const present = { childId: anna.id, status: 'present', base: null };
    for (const fields of [
      { kind: 'mark', classId, date: TODAY, marks: [{ ...present, status: 'absent' }] },
      { kind: 'mark', classId, date: TOMORROW, marks: [present] },
      { kind: 'mark', classId },
      { kind: 'paint' },
    ])
      expect(await edit({ id, ...fields })).toMatchObject(refusal(422, { id }));

    await ok(manager('POST /children/moves', { childIds: [ben.id], classId: null, from: TODAY }));
    expect((await ok(mark([present, { ...present, childId: ben.id }]))).refused).toMatchObject([{ childId: ben.id }]);
    expect(await records()).toMatchObject([{ childId: anna.id, status: 'present' }]);
  });

  it("takes a parent's request, decides it, and leaves an approved holiday out of the rate", async () => {
    const report = async () =>
      (await ok(manager(`GET /reports/attendance?from=${TODAY}&to=${TODAY}&locationId=${locationId}`))).items;
    expect(await report()).toMatchObject([{ classId, present: 0, absent: 0, excluded: 0, rate: null }]);
    const [earlier, link] = [await linkOf(anna), await linkOf(anna)];
    expect(link.url).toContain(link.token);
    const holiday = { childId: anna.id, from: TODAY, to: TOMORROW, reason: 'holiday' };
    const ask = (token, request) => as(token)('POST /parent/absence-requests', request);
    expect(await ask(earlier.token, holiday)).toMatchObject(refusal(401));
    expect(await ask(link.token, { ...holiday, childId: ben.id })).toMatchObject(refusal(403));
    const request = await ok(ask(link.token, holiday));
    expect(request).toMatchObject({ id: UUID, ...holiday, approval: 'requested' });
    expect(await ask(link.token, { ...holiday, reason: 'sick', note: 'Again' })).toMatchObject(refusal(409));

    await ok(mark([{ childId: ben.id, status: 'present', base: null }]));
    expect(await report()).toMatchObject([{ present: 1, absent: 1, excluded: 0, rate: 0.5 }]);
    const decide = (fields) => ok(edit({ kind: 'decide', requestId: request.id, ...fields }));
    const requests = async () => (await ok(manager(`GET /absence-requests?classId=${classId}`))).items;
    await decide({ approval: 'approved' });
    expect(await requests()).toMatchObject([{ id: request.id, approval: 'approved' }]);
    expect(await records(TOMORROW)).toMatchObject([{ status: 'absent', approval: 'approved', stamp: null }]);
    expect(await report()).toMatchObject([{ present: 1, absent: 0, excluded: 1, rate: 1 }]);

    expect((await decide({ approval: 'rejected' })).conflicts).toMatchObject([{ childId: anna.id }]);
    await decide({ approval: 'rejected', seen: 'approved' });
    expect(await requests()).toMatchObject([{ approval: 'rejected' }]);
    expect(await records(TOMORROW)).toEqual([]);
  });
});

describe('the office', () => {
  const lines = [
    { description: 'Tuition', qty: '2', unitPrice: '150.00' },
    { description: 'Meals', qty: 1, unitPrice: '35.50' },
  ];
  const draft = (dueDate) => ok(manager('POST /invoices', { childId: anna.id, lines, dueDate }));
  const step = (invoice, name) => manager(`POST /invoices/${invoice.id}/${name}`);

  it('takes an invoice through its statuses', async () => {
    const invoice = await draft('2027-03-15');
    const facts = { id: UUID, institutionId: institution.id, childId: anna.id, parentId: anna.parentIds[0] };
    expect(invoice).toMatchObject({ ...facts, status: 'draft', total: '335.50', currency: 'EUR', remindersSent: 0 });
    expect(invoice.lines[0]).toMatchObject(lines[0]);
    for (const early of ['pay', 'remind']) expect(await step(invoice, early)).toMatchObject(refusal(409));
    expect(await ok(step(invoice, 'send'))).toMatchObject({ status: 'sent', number: 'INV-0001', issueDate: TODAY });
    expect(await ok(step(invoice, 'remind'))).toMatchObject({ remindersSent: 0, lastReminderAt: TEXT });
    expect(await step(invoice, 'remind')).toMatchObject(refusal(429));
    expect(await ok(step(invoice, 'pay'))).toMatchObject({ status: 'paid' });
    expect(await step(invoice, 'void')).toMatchObject(refusal(409));
  });

  it('lists an invoice due yesterday as overdue with one reminder, and keeps its number when void', async () => {
    const invoice = await draft(YESTERDAY);
    await ok(step(invoice, 'send'));
    expect((await ok(manager('GET /invoices'))).items).toMatchObject([{ status: 'overdue', remindersSent: 1 }]);
    expect(await ok(step(invoice, 'void'))).toMatchObject({ status: 'void', number: 'INV-0001' });
    expect(await step(invoice, 'send')).toMatchObject(refusal(409));
  });

  it('stores a file of its kind and within its limit', async () => {
    const upload = (kind, bytes) => manager('POST /media', multipart({ kind }, bytes));
    const photo = await sampleImage();
    expect(await ok(upload('image', photo))).toMatchObject({
      id: UUID,
      ownerId: UUID,
      kind: 'image',
      mime: 'image/jpeg',
      sizeBytes: expect.any(Number),
      storageKey: TEXT,
    });
    expect(await upload('image', samplePdf())).toMatchObject(refusal(422));
    const pdfOf = (size) => Buffer.concat([samplePdf()], size);
    expect(await ok(upload('document', pdfOf(25 * 2 ** 20)))).toMatchObject({ sizeBytes: 25 * 2 ** 20 });
    expect(await upload('document', pdfOf(25 * 2 ** 20 + 1))).toMatchObject(refusal(413));
  });

  it('texts a phone five times a day in an emergency', async () => {
    const phone = anna.parents[0].phone;
    const raise = () => manager('POST /chat/emergency', { childId: anna.id, body: 'Καλέστε μας' });
    for (let n = 0; n < 5; n++) {
      const thread = await ok(raise());
      expect(thread).toMatchObject({ id: UUID, chatChannelId: TEXT, urgent: true, results: [{ phone }] });
      expect(thread.participantIds).toContain(anna.parentIds[0]);
    }
    expect(await raise()).toMatchObject(refusal(429, { results: [{ phone, status: 'overLimit' }] }));
    const text = expect.stringContaining('Καλέστε μας');
    await expect
      .poll(() => gateway.takenFor(phone))
      .toMatchObject(Array(5).fill({ text, coding: '2', charset: 'UTF-8' }));
  });
});
