#!/usr/bin/env bash
# Runs a command with TEST_S3_URL naming a throw-away S3 server on loopback: SeaweedFS, whose `weed` must be on PATH.
set -euo pipefail

data=$(mktemp -d)
read -r -a port < <(node -e '
  const servers = Array.from({ length: 8 }, () => net.createServer().listen(0, "127.0.0.1"));
  Promise.all(servers.map((s) => events.once(s, "listening"))).then(() => {
    console.log(servers.map((s) => s.address().port).join(" "));
    servers.forEach((s) => s.close());
  });')
echo '{"identities":[{"name":"test","credentials":[{"accessKey":"test","secretKey":"test-secret"}],"actions":["Admin","Read","Write","List"]}]}' >"$data/s3.json"

weed server -dir="$data" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.electionTimeout=1s \
  -master.volumeSizeLimitMB=1024 -volume.max=200 -volume.minFreeSpace=0 \
  -master.port="${port[0]}" -master.port.grpc="${port[1]}" -volume.port="${port[2]}" -volume.port.grpc="${port[3]}" \
  -filer.port="${port[4]}" -filer.port.grpc="${port[5]}" -filer.localSocket="$data/filer.sock" \
  -s3 -s3.port="${port[6]}" -s3.port.grpc="${port[7]}" -s3.port.iceberg=0 -s3.localSocket="$data/s3.sock" \
  -s3.config="$data/s3.json" >"$data/log" 2>&1 &
weed=$!
trap 'kill -9 $weed; wait $weed 2>/dev/null || true; rm -rf "$data"' EXIT

export TEST_S3_URL="http://127.0.0.1:${port[6]}"
curl -s -o /dev/null --noproxy '*' --retry 90 --retry-delay 1 --retry-connrefused "$TEST_S3_URL" || { cat "$data/log"; exit 1; }
"$@"
