import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const GENERATED_DIRECTORY = 'src/api/generated';

function readFiles(directory: string): Map<string, string> {
  return new Map(readdirSync(directory).map((name) => [name, readFileSync(path.join(directory, name), 'utf8')]));
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'dayhue-api-'));
try {
  execSync(`openapi-ts --output "${temporaryDirectory}"`);
  if (!isDeepStrictEqual(readFiles(GENERATED_DIRECTORY), readFiles(temporaryDirectory))) {
    console.error(`${GENERATED_DIRECTORY} differs from what server/openapi.json generates: run npm run generate:api`);
    process.exitCode = 1;
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
