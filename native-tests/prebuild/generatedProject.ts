import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'package.json', 'assets', 'modules', 'src', 'targets'];

function runPackageCommand(projectDirectory: string, commandArguments: string[]): string {
  return execFileSync('npx', commandArguments, {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}

/** Runs prebuild in a temporary copy of the project and returns its path. The copy is deleted after the tests. */
export function generateProject(platform: 'ios' | 'android'): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dayhue-prebuild-'));
  after(() => rmSync(projectDirectory, { recursive: true }));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runPackageCommand(projectDirectory, ['expo', 'prebuild', '--no-install', '--platform', platform]);
  return projectDirectory;
}

/** Returns the JSON output of an autolinking command, which the Podfile and Gradle run during a build. */
export function runAutolinking<Output>(
  projectDirectory: string,
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): Output {
  const commandArguments = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(runPackageCommand(projectDirectory, commandArguments)) as Output;
}
