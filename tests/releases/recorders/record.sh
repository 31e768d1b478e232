#!/usr/bin/env bash
# Usage: record.sh CHECKOUT. Runs the recorders inside CHECKOUT, an installed checkout of a release.
set -euo pipefail
recorder_directory=$(cd "$(dirname "$0")" && pwd)
cd "$1"
OUTPUT_DIRECTORY="$recorder_directory/../$(node --print 'require("./package.json").version')"
export OUTPUT_DIRECTORY
mkdir -p "$OUTPUT_DIRECTORY" tests/releases
cp -R "$recorder_directory" tests/releases/

node --test --test-reporter=spec tests/releases/recorders/recordApi.js
npx jest --selectProjects android --testMatch '**/recorders/recordDevices.js'
