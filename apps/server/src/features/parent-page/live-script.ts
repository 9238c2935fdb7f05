import { CLOSED_UNAUTHORIZED, HEARTBEAT } from '@rollbook/core/shared/realtime';

export const REFRESH_HEADER = 'x-rollbook-refresh';

/**
 * The page's only script. Whenever the socket has news, it fetches the page again and brings the parts marked
 * `data-live` up to date. Nothing else is touched, so typing survives. A page that is out of sight fetches nothing,
 * since fetching a thread marks it as read.
 */
export const LIVE_SCRIPT = String.raw`(() => {
  const token = /^\/p\/([\w-]+)/.exec(location.pathname)[1];
  const pinned = document.querySelector('[data-address]');
  const address = pinned ? pinned.dataset.address : location.href;
  const partsOf = (page) => [...page.querySelectorAll('[data-live]')];

  // A card is replaced only when the server's version of it differs from the one that it was made from.
  const sources = new WeakMap();
  const remember = (page) => {
    for (const part of partsOf(page)) for (const card of part.children) sources.set(card, card.outerHTML);
  };

  function update(part, fresh) {
    const shown = [...part.children];
    const wanted = [...fresh.children].map((card) => {
      const at = shown.findIndex((each) => sources.get(each) === sources.get(card));
      return at < 0 ? card : shown.splice(at, 1)[0];
    });
    for (const card of shown) card.remove();
    wanted.forEach((card, at) => part.children[at] === card || part.insertBefore(card, part.children[at] || null));
  }

  const reply = document.getElementById('reply');
  const showReply = () => reply.scrollIntoView({ block: 'end' });
  const alertsIn = () => document.querySelectorAll('.emergency').length;
  let fetching = false;
  let again = false;

  async function refresh() {
    if (document.hidden) return;
    if (fetching) return void (again = true);
    fetching = true;
    const abort = new AbortController();
    const limit = setTimeout(() => abort.abort(), 20000);
    try {
      const answer = await fetch(address, { headers: { '${REFRESH_HEADER}': '1' }, signal: abort.signal });
      const page = new DOMParser().parseFromString(await answer.text(), 'text/html');
      if (answer.status === 404 && page.querySelector('main')) return location.replace(address);
      if (!page.querySelector('[data-live]')) throw new Error('Another page answered');
      remember(page);
      const wasAtReply = reply && reply.getBoundingClientRect().top < innerHeight;
      const [alerts, replyTop] = [alertsIn(), reply && reply.offsetTop];
      for (const fresh of partsOf(page)) {
        const part = document.getElementById(fresh.id);
        if (part) update(part, fresh);
      }
      if (alertsIn() > alerts) scrollTo(0, 0);
      else if (wasAtReply && reply.offsetTop !== replyTop) showReply();
    } catch {
      setTimeout(refresh, 5000);
    } finally {
      clearTimeout(limit);
      fetching = false;
    }
    if (again) {
      again = false;
      refresh();
    }
  }

  let failures = 0;
  function connect() {
    const socket = new WebSocket(location.origin.replace('http', 'ws') + '/api/realtime?token=' + token);
    let silence;
    let greeted = false;
    function end(event) {
      clearTimeout(silence);
      socket.onmessage = socket.onclose = null;
      socket.close();
      if (event && event.code === ${CLOSED_UNAUTHORIZED}) return void refresh();
      setTimeout(connect, Math.min(30000, 1000 * 2 ** failures++) * (0.5 + Math.random()));
    }
    const listen = () => (clearTimeout(silence), (silence = setTimeout(end, ${2 * HEARTBEAT.everyMs})));
    socket.onclose = end;
    socket.onmessage = ({ data }) => {
      listen();
      failures = 0;
      // The first sign of life fetches whatever came while there was no socket.
      if (!greeted || data !== '${HEARTBEAT.text}') refresh();
      greeted = true;
    };
    listen();
  }

  remember(document);
  if (reply && !document.querySelector('[role=alert]')) showReply();
  document.addEventListener('visibilitychange', refresh);
  connect();
})();`;
