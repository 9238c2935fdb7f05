#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throw-away PostgreSQL server on loopback.
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
data=$(mktemp -d)
port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')

as_owner=
if [ "$(id -u)" = 0 ]; then
  as_owner="runuser -u postgres --"
  chown postgres "$data"
fi
as_owner() { (cd / && $as_owner "$@"); }
trap 'as_owner "$bin/pg_ctl" -D "$data" -m immediate stop >/dev/null || true; rm -rf "$data"' EXIT

as_owner "$bin/initdb" -D "$data" -U rollbook -A trust -E UTF8 --locale=C.UTF-8 --no-sync >/dev/null
as_owner openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -subj /CN=localhost \
  -addext subjectAltName=DNS:localhost,IP:127.0.0.1 -out "$data/server.crt" -keyout "$data/server.key" 2>/dev/null
as_owner "$bin/pg_ctl" -D "$data" -l "$data/log" -o "-p $port -k $data -h 127.0.0.1 -c ssl=on" -w start >/dev/null

export TEST_DATABASE_URL="postgres://rollbook@127.0.0.1:$port/postgres"
export TEST_DATABASE_ROOT="$data/server.crt"
# An immediate stop is a crash as far as the data goes: the next start has to recover from the log.
export TEST_POSTGRES_RESTART="cd / && $as_owner $bin/pg_ctl -D $data -l $data/log -m immediate -w restart"
"$@"
