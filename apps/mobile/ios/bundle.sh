#!/bin/bash
# Xcode's "Bundle React Native code and images" phase.
set -e

source "$SRCROOT/.xcode.env"
if [[ -f "$SRCROOT/.xcode.env.local" ]]; then
  source "$SRCROOT/.xcode.env.local"
fi

resolve() { "$NODE_BINARY" --print "require.resolve('$1', {paths: [require.resolve('expo/package.json')]})"; }

export PROJECT_ROOT="$(dirname "$PROJECT_DIR")"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$(resolve @expo/cli)"
export BUNDLE_COMMAND=export:embed

if [[ "$CONFIGURATION" = *Debug* ]]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/buildSettings.js" --release
fi

"$(dirname "$(resolve react-native/package.json)")/scripts/react-native-xcode.sh"
