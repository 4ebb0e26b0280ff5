#!/bin/bash
# Build phase: validates .env and bundles the municipality that it names.
set -e

if [ "$CONFIGURATION" != Debug ]; then
  # Sets NODE_BINARY.
  source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/prepareRelease.ts
fi
