import { once } from 'node:events';
import { createServer } from 'node:http';

export const SMS_PASSWORD = 'gateway-secret';

/**
 * Answers as Kannel's `sendsms` does. `answers` maps a number to another status, or to a way of taking the SMS: `hold`
 * queues it, `slow` answers after 12 seconds, `hang` never answers and `drop` closes the connection.
 */
export async function startSmsGateway() {
  const taken: Record<string, string>[] = [];
  const answers = new Map<string, number | 'hold' | 'slow' | 'hang' | 'drop'>();
  const server = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, 'http://localhost').searchParams);
    const answer = query.password !== SMS_PASSWORD ? 403 : !query.to ? 400 : (answers.get(query.to) ?? 202);
    if (typeof answer === 'number' && answer !== 202) return void response.writeHead(answer).end('Refused');
    taken.push(query);
    if (answer === 'hang') return;
    if (answer === 'slow') return void setTimeout(() => response.writeHead(202).end('0: Accepted'), 12_000);
    if (answer === 'drop') return void request.socket.destroy();
    response.writeHead(202).end(answer === 'hold' ? '3: Queued for later delivery' : '0: Accepted for delivery');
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
