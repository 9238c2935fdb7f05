import { once } from 'node:events';
import { createServer } from 'node:http';

export const SMS_PASSWORD = 'gateway-secret';

/** Answers as Kannel's `sendsms` does. `answers` maps a number to another status, to `hang` or to `drop`. */
export async function startSmsGateway() {
  const taken: Record<string, string>[] = [];
  const answers = new Map<string, number | 'hang' | 'drop'>();
  const server = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, 'http://localhost').searchParams);
    const answer = answers.get(query.to) ?? (query.password === SMS_PASSWORD ? 202 : 403);
    if (answer === 'hang') return;
    if (answer === 'drop') return void request.socket.destroy();
    if (answer === 202) taken.push(query);
    response.writeHead(answer).end(answer === 202 ? '0: Accepted for delivery' : 'Refused');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as { port: number };
  return {
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=rollbook&password=${SMS_PASSWORD}`,
    answers,
    takenFor: (phone) => taken.filter(({ to }) => to === phone),
    hangUp: () => server.closeAllConnections(),
    close: () => server.close().closeAllConnections(),
  };
}
