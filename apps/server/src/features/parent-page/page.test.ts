import { randomUUID } from 'node:crypto';
import { attendanceApi } from '@rollbook/core/attendance/api';
import { requestsApi } from '@rollbook/core/attendance/requests/api';
import { expect, it } from 'vitest';
import { useTestServer } from '#testing/harness';
import { open, post } from '#testing/parent-page';

const server = useTestServer();

async function family(names = ['Zoe']) {
  const oaks = await server.daycare({ children: 1 });
  const parents = [{ name: 'Helen Carter', email: 'helen@example.com' }];
  const own = [];
  for (const firstName of names) own.push(await oaks.addChild(oaks.bees.id, { firstName, parents }));
  const { url } = await oaks.parentOf(own[0]);
  const asked = { action: 'ask', childId: own[0].id, from: '2027-03-08', to: '2027-03-12', reason: 'holiday' };
  return {
    ...oaks,
    own,
    url,
    ask: (fields = {}) => post(url, { ...asked, ...fields }),
    stored: async () => (await oaks.manager.call(requestsApi.list, { query: { classId: oaks.bees.id } })).items,
    decide: ({ id }, approval, note?) =>
      oaks.manager.call(attendanceApi.edit, {
        body: { id: randomUUID(), deviceId: 'desk', kind: 'decide', requestId: id, approval, note },
      }),
  };
}

it('takes a request, and shows the decision with its reason', async () => {
  const { ask, stored, decide, url } = await family();
  const { source, url: landed } = await ask();
  expect(source).toContain('Your request was sent');
  expect((await open(landed)).source).not.toContain('Your request was sent');
  expect(source).toContain('Awaiting approval');
  const [request] = await stored();
  expect(request).toMatchObject({
    from: '2027-03-08',
    to: '2027-03-12',
    reason: 'holiday',
    parentName: 'Helen Carter',
  });

  await decide(request, 'rejected', 'That is the week of the play');
  const after = (await open(url)).source;
  expect(after).toContain('Answer: That is the week of the play');
  expect(after).not.toContain('Withdraw');
});

it('names the year of distant dates, so that a mistyped one shows', async () => {
  const { ask } = await family();
  expect((await ask({ from: '2028-03-08', to: '' })).source).toContain('8 Mar 2028');
});

it('stores one request for a form that is sent several times at once', async () => {
  const { ask, stored } = await family();
  const answers = await Promise.all([ask(), ask(), ask()]);
  expect(answers.map((answer) => answer.status)).toEqual([200, 200, 200]);
  expect(await stored()).toHaveLength(1);
});

it('reads an empty last day as one day, a typed date, and a full note with line breaks', async () => {
  const { ask, stored } = await family();
  await ask({ from: '9. 3. 2027', to: '', note: `${'a\r\n'.repeat(249)}bc` });
  expect(await stored()).toMatchObject([{ from: '2027-03-09', to: '2027-03-09', note: `${'a\n'.repeat(249)}bc` }]);
});

it('asks for siblings together, and for none of them if one overlaps', async () => {
  const { ask, stored, own } = await family(['Zoe', 'Henry']);
  const childId = own.map((child) => child.id);
  await ask({ childId: childId[1], from: '2027-03-10', to: '', reason: 'sick' });
  const refused = await ask({ childId });
  expect(refused.status).toBe(409);
  expect(refused.source).toMatch(/already covers.*Henry.*Sick.*<form/);
  expect(await stored()).toHaveLength(1);

  await ask({ childId, from: '2027-03-15', to: '2027-03-16' });
  expect(await stored()).toHaveLength(3);
});

it.each([
  [{ reason: [] }, 'reason', 'Choose a reason'],
  [{ childId: [] }, 'childId', 'Choose at least one'],
  [{ from: '' }, 'from', 'Fill this in'],
  [{ from: '2027-02-30' }, 'from', 'Enter a real date'],
  [{ from: '2027-01-04' }, 'from', 'A request can start at most 30 days ago'],
  [{ to: '2027-03-01' }, 'to', 'The end is before the start'],
  [{ to: '2027-12-01' }, 'to', 'This period is too long'],
])('refuses %j beside the field, and keeps what was typed', async (fields, name, message) => {
  const { ask, stored } = await family(['Zoe', 'Henry']);
  const { status, source } = await ask({ note: 'Skiing', ...fields });
  expect(status).toBe(422);
  expect(source).toContain(`<p id="ask-${name}-help" class="error">${message}`);
  expect(source).toMatch(/> ?Skiing<\/textarea/);
  expect(await stored()).toEqual([]);
});

it('withdraws a waiting request, twice without harm, and an approved one only from today on', async () => {
  const { ask, stored, decide, url } = await family();
  await ask();
  const withdraw = ({ id }) => post(url, { action: 'withdraw', requestId: id });
  const [waiting] = await stored();
  expect([(await withdraw(waiting)).status, (await withdraw(waiting)).status]).toEqual([200, 200]);
  expect(await stored()).toMatchObject([{ approval: 'withdrawn' }]);

  await ask();
  const [again] = await stored();
  await decide(again, 'approved');
  server.setNow('2027-03-09T08:00:00Z');
  expect((await open(url)).source).toContain('Back tomorrow');
  expect([(await withdraw(again)).status, (await withdraw(again)).status]).toEqual([200, 200]);
  expect(await stored()).toContainEqual(expect.objectContaining({ approval: 'approved', days: ['2027-03-08'] }));
});

it('offers to extend a sick note that a new one runs on from, and gives up its days to come', async () => {
  const { ask, stored, decide, url } = await family();
  await ask({ from: '2027-03-01', to: '2027-03-02', reason: 'sick' });
  const [request] = await stored();
  await decide(request, 'approved');
  const refused = await ask({ from: '2027-03-02', to: '2027-03-04', reason: 'sick' });
  expect(refused.source).toMatch(/<details open>.*Change last day.*value="2027-03-04"/);

  const change = (to) => post(url, { action: 'lastDay', requestId: request.id, to });
  expect((await change('2027-03-04')).text).toMatch(/The last day was changed.*Awaiting approval/);
  expect(
    (await stored())
      .flatMap(({ days }) => days)
      .sort()
      .at(-1),
  ).toBe('2027-03-04');
  const mistyped = await change('2027-02-30');
  expect([mistyped.status, mistyped.source]).toEqual([422, expect.stringMatching(/<details open>.*Enter a real date/)]);
  await change('2027-03-01');
  const live = (await stored()).filter(({ approval }) => approval !== 'withdrawn');
  expect(live).toMatchObject([{ approval: 'approved', days: ['2027-03-01'] }]);
});

it("neither shows nor changes another family's requests", async () => {
  const { ask, stored, url, children, parentOf } = await family();
  const other = await parentOf(children[0]);
  const theirs = await other.call(requestsApi.parentCreate, {
    body: { childId: children[0].id, from: '2027-03-02', to: '2027-03-02', reason: 'sick', note: 'Measles' },
  });
  const answers = [
    await ask({ childId: children[0].id, from: '2027-03-02' }),
    await post(url, { action: 'withdraw', requestId: theirs.id }),
  ];
  expect(answers.map((answer) => answer.status)).toEqual([403, 403]);
  for (const { source } of answers) expect(source).not.toContain('Measles');
  expect(await stored()).toEqual([theirs]);
});

it('shows what people typed as text', async () => {
  const typed = `</textarea><i title="'">$t(ask) {{note}}`;
  const { ask, stored, decide, url } = await family([typed]);
  const refused = await ask({ from: typed, note: typed });
  await ask({ note: typed });
  await decide((await stored())[0], 'rejected', typed);
  const shown = await open(url);
  for (const { source } of [refused, shown]) expect(source).not.toContain('<i ');
  expect(shown.source).toContain('Answer: &lt;/textarea&gt;&lt;i title=&quot;&#39;&quot;&gt;$t(ask) {{note}}');
});

it('keeps the language that the parent chooses', async () => {
  const { url } = await family();
  await post(url, { action: 'language', language: 'cs' });
  expect((await post(url, { action: 'language', language: 'xx' })).status).toBe(422);
  expect((await open(url)).source).toMatch(/<html lang="cs">.*Omluvit dítě/);
});

it('keeps the link out of caches, referrers and search engines, and runs no script but its own', async () => {
  const { url } = await family();
  for (const { headers } of [await open(url), await open(`${url}x`), await post(url, { action: 'constructor' })]) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'content-security-policy': expect.stringContaining("script-src 'self';"),
    });
  }
});

it("explains a dead link in the browser's language, and forgives punctuation after a good one", async () => {
  const { url } = await family();
  const dead = await open(url.slice(0, -5), { headers: { 'accept-language': 'de-AT,hu;q=0.8,en;q=0.5' } });
  expect(dead.status).toBe(404);
  expect(dead.source).toContain('Ez a hivatkozás már nem érvényes');
  for (const end of ['.', '/', ')', '/unknown']) expect((await open(url + end)).source).toContain('Report an absence');
});

it('takes no request while attendance is switched off', async () => {
  const { ask, url, institution } = await family();
  const { unscoped } = server.app.database;
  await unscoped.updateTable('institutions').set({ enabledModules: '[]' }).where('id', '=', institution.id).execute();
  expect((await open(url)).text).not.toMatch(/Report an absence|Not marked|this week/);
  expect((await ask()).status).toBe(404);
});
