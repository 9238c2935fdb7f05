import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { expect } from '@playwright/test';
import puppeteer from 'puppeteer-core';

/* Playwright drives only its own builds of WebKit and Firefox. These drivers take Debian's. */

export interface Driver {
  open(url: string): Promise<unknown>;
  reload(): Promise<unknown>;
  /** Runs a function in the page. */
  run(script: (...values) => unknown, ...values): Promise<any>;
  clickAt(x: number, y: number): Promise<unknown>;
  /** Types into whatever has the focus. */
  type(text: string): Promise<unknown>;
  close(): Promise<unknown>;
}

async function freePort() {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** A driven WebKit session is a private one. */
async function startWebKit(program): Promise<Driver> {
  const port = await freePort();
  const group = spawn('xvfb-run', ['-a', 'dbus-run-session', program, `--port=${port}`], {
    detached: true,
    stdio: 'ignore',
  });
  let base = `http://127.0.0.1:${port}`;
  async function post(path, body = {}) {
    const { value } = await (await fetch(base + path, { method: 'POST', body: JSON.stringify(body) })).json();
    if (value?.error) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  const close = async () => process.kill(-group.pid);
  try {
    await expect(() => fetch(`${base}/status`)).toPass({ timeout: 30_000 });
    base += `/session/${(await post('/session', { capabilities: {} })).sessionId}`;
  } catch (error) {
    await close();
    throw error;
  }
  const act = (type, actions) => post('/actions', { actions: [{ type, id: type, actions }] });
  return {
    open: (url) => post('/url', { url }),
    reload: () => post('/refresh'),
    run: (script, ...args) => post('/execute/sync', { script: `return (${script})(...arguments)`, args }),
    clickAt: (x, y) =>
      act('pointer', [
        { type: 'pointerMove', x, y },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ]),
    type: (text) =>
      act(
        'key',
        [...text].flatMap((value) => [
          { type: 'keyDown', value },
          { type: 'keyUp', value },
        ]),
      ),
    close,
  };
}

async function startFirefox(executablePath): Promise<Driver> {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath,
    defaultViewport: { width: 600, height: 844 },
    extraPrefsFirefox: { 'media.navigator.streams.fake': true, 'media.navigator.permission.disabled': true },
  });
  const page = await browser.newPage();
  return {
    open: (url) => page.goto(url),
    reload: () => page.reload(),
    run: (script, ...values) => page.evaluate(script, ...values),
    clickAt: (x, y) => page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    close: () => browser.close(),
  };
}

const browser = (name, program, start) => ({ name, installed: existsSync(program), start: () => start(program) });

export const OTHER_BROWSERS: { name: string; installed: boolean; start: () => Promise<Driver> }[] = [
  browser('WebKit', '/usr/bin/WebKitWebDriver', startWebKit),
  browser('Firefox', '/usr/bin/firefox-esr', startFirefox),
];

const soon = (check) => expect(check).toPass({ intervals: [100], timeout: 30_000 });

/** What a person does, with the waiting that Playwright would do. */
export function personAt(driver: Driver) {
  /** The middle of a button or field, once nothing lies over it. */
  const middleOf = (name, within) =>
    driver.run(
      (wanted, scope) => {
        for (const each of document.querySelectorAll<HTMLElement>(`${scope} :is(button:enabled, input)`)) {
          if (!each.offsetParent || (each.getAttribute('aria-label') ?? each.innerText).trim() !== wanted) continue;
          each.scrollIntoView({ block: 'nearest' });
          const { left, top, width, height } = each.getBoundingClientRect();
          const [x, y] = [Math.round(left + width / 2), Math.round(top + height / 2)];
          if (each.contains(document.elementFromPoint(x, y))) return [x, y];
        }
        throw new Error(`No "${wanted}" in: ${document.body.innerText}`);
      },
      name,
      within,
    );

  async function tap(name, within = 'body') {
    let spot;
    await soon(async () => {
      const before = spot;
      expect((spot = await middleOf(name, within))).toEqual(before);
    });
    await driver.clickAt(spot[0], spot[1]);
  }

  return {
    tap,
    fill: (name, text) => tap(name).then(() => driver.type(text)),
    sees: (text) => soon(async () => expect(await driver.run(() => document.body.innerText)).toMatch(text)),
    waitsUntil: (script) => soon(async () => expect(await driver.run(script)).toBe(true)),
  };
}
