import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { snakeCase } from 'es-toolkit/string';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

const ANDROID_DIRECTORY = 'modules/todo-widget/android/src/main';
const COLOR_NAMES = ['surface', 'text', 'secondaryText', 'primary', 'danger', 'success'] as const;

function readAndroidFile(relativePath: string) {
  return readFileSync(path.join(ANDROID_DIRECTORY, relativePath), 'utf8');
}

/** `pattern` captures the type and the name of a resource. */
function findResourceIds(text: string, pattern: RegExp) {
  return new Set([...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`));
}

describe('the widget colors', () => {
  for (const name of COLOR_NAMES) {
    it(`match the app's ${name} token on iOS`, () => {
      const expected = `${name} = ThemeColor(light: "${LIGHT_COLORS[name]}", dark: "${DARK_COLORS[name]}")`;

      assert.ok(readFileSync('targets/widget/Views/Theme.swift', 'utf8').includes(expected), expected);
    });

    it(`match the app's ${name} token on Android`, () => {
      const pattern = new RegExp(`"todo_widget_${snakeCase(name)}">(#\\w+)<`);

      assert.equal(pattern.exec(readAndroidFile('res/values/colors.xml'))?.[1], LIGHT_COLORS[name]);
      assert.equal(pattern.exec(readAndroidFile('res/values-night/colors.xml'))?.[1], DARK_COLORS[name]);
    });
  }
});

describe('the Android widget', () => {
  it('defines exactly the resources that it refers to', () => {
    const allPaths = readdirSync(ANDROID_DIRECTORY, { recursive: true, encoding: 'utf8' });
    const filePaths = allPaths.filter((filePath) => /\.(kt|xml)$/.test(filePath));
    const sourceText = filePaths.map(readAndroidFile).join('\n');

    const referencedIds = findResourceIds(sourceText, /(?:R\.|@)(\w+)[./](todo_?widget\w+)/gi);
    const valueIds = findResourceIds(sourceText, /<(\w+) name="(todo_?widget\w+)"/gi);
    const fileIds = findResourceIds(filePaths.join('\n'), /(\w+)\/(todo_widget\w+)\.xml/g);

    assert.deepEqual(referencedIds, new Set([...valueIds, ...fileIds]));
  });
});
