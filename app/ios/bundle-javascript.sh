#!/bin/bash
# The "Bundle React Native code and images" build phase.
set -e

app_directory="$(cd "$SRCROOT/.." && pwd)"

if [ "$CONFIGURATION" = Debug ]; then
  export ENTRY_FILE="$app_directory/../dev/phone/index.ts"
else
  export ENTRY_FILE="$app_directory/index.js"
  settings_file="${ENVFILE:-.env}"
  if ! (cd "$app_directory" && grep -Eqs "^(export +)?BAVN_SERVER_URL *= *[\"']?https://" "$settings_file"); then
    echo "error: BAVN_SERVER_URL in app/$settings_file must start with https://" >&2
    exit 1
  fi
fi

"$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh" "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
