#!/bin/sh
# react-native-config would build without its file, or with the other environment's values.
set -eu

if [ ! -f "$SRCROOT/../$ENVFILE" ] || [ "${APP_ID:-}" != "$PRODUCT_BUNDLE_IDENTIFIER" ] || [ -z "${API_URL:-}" ]; then
  echo "error: $ENVFILE needs APP_ID=$PRODUCT_BUNDLE_IDENTIFIER and API_URL. Then run pod install." >&2
  exit 1
fi
