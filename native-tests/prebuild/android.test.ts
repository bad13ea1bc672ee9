import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { generateProject, runAutolinking } from './generatedProject';
import appContract from '../../fixtures/widget/app-contract.json';

type PermissionEntry = AndroidConfig.Manifest.ManifestUsesPermission['$'];

interface ExpoModules {
  modules: { projects: { name: string; sourceDir: string; modules: { classifier: string }[] }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

const projectDirectory = generateProject('android');
const appDirectory = path.join(projectDirectory, 'android/app');
const { modules } = runAutolinking<ExpoModules>(projectDirectory, 'resolve', 'android');
const expoProjects = modules.flatMap(({ projects }) => projects);
const { dependencies } = runAutolinking<ReactNativeModules>(projectDirectory, 'react-native-config', 'android');

function getManifestPath(gradleProjectDirectory: string): string {
  return path.join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
}

async function readPermissionEntries(manifestPath: string): Promise<PermissionEntry[]> {
  const { manifest } = (await XML.readXMLAsync({ path: manifestPath })) as AndroidConfig.Manifest.AndroidManifest;
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

/** Lists the permissions of the app and of every autolinked library, without those that the app removes. */
async function listMergedPermissions(): Promise<string[]> {
  const libraries = [...expoProjects, ...Object.values(dependencies).map(({ platforms }) => platforms.android)];
  const manifestPaths = [appDirectory, ...libraries.map(({ sourceDir }) => sourceDir)].map(getManifestPath);
  const entries = (await Promise.all(manifestPaths.filter(existsSync).map(readPermissionEntries))).flat();
  const removedNames = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  return entries.map((entry) => entry['android:name']).filter((name) => !removedNames.includes(name));
}

describe('the Android app', () => {
  it('autolinks the todo-widget module', () => {
    const project = expoProjects.find(({ name }) => name === 'todo-widget');

    assert.equal(project?.modules[0]?.classifier, 'app.dayhue.widget.TodoWidgetModule');
  });

  it('autolinks the cloud-identity module', () => {
    assert.ok(expoProjects.some(({ name }) => name === 'cloud-identity'));
  });

  it('autolinks the notification library, which the widget module depends on', () => {
    assert.ok('react-native-notify-kit' in dependencies);
  });

  it("handles the scheme of the widget's links", async () => {
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(getManifestPath(appDirectory));

    const schemes = AndroidConfig.Scheme.getSchemesFromManifest(manifest);

    assert.ok(schemes.some((scheme) => appContract.taskUrl.startsWith(`${scheme}://`)));
  });

  it('can restore the midnight alarm after a restart', async () => {
    assert.ok((await listMergedPermissions()).includes('android.permission.RECEIVE_BOOT_COMPLETED'));
  });

  it('cannot read the media library or use the camera or microphone', async () => {
    const permissions = await listMergedPermissions();

    const mediaPermissions = permissions.filter((name) => /CAMERA|RECORD_AUDIO|READ_MEDIA|READ_EXTERNAL/.test(name));

    assert.deepEqual(mediaPermissions, []);
  });
});
