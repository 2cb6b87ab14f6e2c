#!/usr/bin/env bash
# Fails when `npm run generate:api` changes a generated file.
set -euo pipefail

generated_files=(server/openapi.json src/lib/api-schema.generated.ts)
hashes_before=$(git hash-object "${generated_files[@]}")
npm run --silent generate:api
if [ "$hashes_before" != "$(git hash-object "${generated_files[@]}")" ]; then
  echo "${generated_files[*]} were out of date and have been regenerated; commit them." >&2
  exit 1
fi
