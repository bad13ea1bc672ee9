import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface PhoneBundle {
  platform: string;
  /** The source map is at the same path with `.map` appended. */
  bytecodePath: string;
}

const OUTPUT_DIRECTORY = 'dist';

/** Exports the production entry as Hermes bytecode for iOS and Android. */
export function exportPhoneBundles(): PhoneBundle[] {
  execSync(`npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8')) as {
    fileMetadata: Record<string, { bundle: string }>;
  };
  return Object.entries(metadata.fileMetadata).map(([platform, { bundle }]) => ({
    platform,
    bytecodePath: join(OUTPUT_DIRECTORY, bundle),
  }));
}
