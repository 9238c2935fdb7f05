#!/bin/sh
# Sends emergencies through a real Kannel. Its fake SMS centre listens on every interface, so everything runs in a
# network namespace that has only loopback. With a process namespace too, nothing outlives a check that is cut short.
set -eu
cd "$(dirname "$0")/.."
exec timeout --signal=KILL 300 unshare --map-root-user --net --pid --kill-child \
  sh -c 'ip link set lo up && exec node --import tsx scripts/check-kannel.ts'
