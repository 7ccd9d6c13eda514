#!/bin/sh
# An Xcode build phase. Fails a Release build that lacks an HTTPS server address or a signing team.
set -eu

[ "$CONFIGURATION" = "Release" ] || exit 0

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"

if ! grep -Eqs "^(export +)?SERVER_URL *= *[\"']?https://[^\"' ]" "$env_file"; then
  echo "error: A release build needs SERVER_URL=https://... in $env_file." >&2
  exit 1
fi

if grep -Evq "^[[:space:]]*(#|$)|^(export +)?SERVER_URL *=" "$env_file"; then
  echo "error: $env_file is compiled into the app. Remove every setting but SERVER_URL from it." >&2
  exit 1
fi

if [ "$PLATFORM_NAME" = "iphoneos" ] && [ -z "${DEVELOPMENT_TEAM:-}" ]; then
  echo "error: A release build needs the environment variable KUFE_APPLE_TEAM_ID." >&2
  exit 1
fi
