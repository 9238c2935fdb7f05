/** Fetches a page of the parent's. `source` has its white space folded, and `text` is what the parent reads. */
export async function open(url, init?) {
  const response = await fetch(url, init);
  const raw = await response.text();
  const source = raw.replace(/\s+/g, ' ');
  const text = source
    .replace(/<wbr \/>/g, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/ +/g, ' ');
  return {
    status: response.status,
    headers: response.headers,
    url: response.url,
    bytes: Buffer.byteLength(raw),
    source,
    text,
  };
}

const pairsOf = (fields) =>
  Object.entries<any>(fields).flatMap(([name, value]) => [value].flat().map((each) => [name, each]));

/** Sends a form as a browser does, and follows the redirect. */
export const post = (url, fields) => open(url, { method: 'POST', body: new URLSearchParams(pairsOf(fields)) });

/** The same for a form with a file field, which may be left empty. */
export function postWithFile(url, fields, file = new File([], '')) {
  const body = new FormData();
  for (const [name, value] of pairsOf(fields)) body.append(name, value);
  body.append('file', file);
  return open(url, { method: 'POST', body });
}
