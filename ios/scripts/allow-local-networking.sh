#!/bin/bash
# Build phase: lets a debug build reach Metro and the development server over HTTP.
# The source Info.plist has no App Transport Security exception, so a release build has none.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
