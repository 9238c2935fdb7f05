import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A self-signed certificate for localhost, as the settings that name it. */
export function makeCertificate() {
  const folder = mkdtempSync(join(tmpdir(), 'rollbook-tls-'));
  const [TLS_CERT, TLS_KEY] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=localhost';
  const names = 'subjectAltName=DNS:localhost,IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-addext', names, '-out', TLS_CERT, '-keyout', TLS_KEY], {
    stdio: 'ignore',
  });
  return { settings: { TLS_CERT, TLS_KEY }, cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) };
}
