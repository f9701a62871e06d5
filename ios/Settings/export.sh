#!/bin/sh
# Turns $ENVFILE into build settings, for Info.plist and the entitlements.
set -eu

root="$SRCROOT/.."
output="$SRCROOT/Settings/$ENVFILE.xcconfig"

host=$(sed -nE 's#^API_URL=.*://([A-Za-z0-9.-]+).*#\1#p' "$root/$ENVFILE")
ruby "$root/node_modules/react-native-config/ios/ReactNativeConfig/BuildXCConfig.rb" "$root" "$output"
echo "APP_LINK_HOST=$host" >>"$output"
