import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import { exportPhoneBundles } from '../../scripts/phoneBundles';

const bundles = exportPhoneBundles();

it('exports the production entry for both platforms', () => {
  assert.deepEqual(bundles.map((bundle) => bundle.platform).sort(), ['android', 'ios']);
});

for (const { platform, bytecodePath } of bundles) {
  describe(`the ${platform} bundle`, () => {
    const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };

    it('contains the device adapters', () => {
      assert.ok(sources.includes('/src/adapters/device/index.ts'));
    });

    it('contains nothing from dev/ and no test', () => {
      assert.deepEqual(
        sources.filter((source) => source.startsWith('/dev/') || source.includes('.test.')),
        [],
      );
    });
  });
}
