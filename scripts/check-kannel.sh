#!/bin/sh
# Sends emergencies through a real Kannel. Its fake SMS centre listens on every interface, so everything runs in a
# network namespace that has only loopback.
set -eu
cd "$(dirname "$0")/.."
exec unshare --map-root-user --net sh -c 'ip link set lo up && exec node --import tsx scripts/check-kannel.ts'
