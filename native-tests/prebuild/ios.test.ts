import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { generateProject, runAutolinking } from './generatedProject';
import appContract from '../../fixtures/widget/app-contract.json';

/** Xcode's `dstSubfolderSpec` for the PlugIns directory of the app bundle. */
const PLUGINS_DESTINATION = 13;

const projectDirectory = generateProject('ios');
const iosDirectory = path.join(projectDirectory, 'ios');
const xcodeProject = XcodeProject.open(path.join(iosDirectory, 'Dayhue.xcodeproj/project.pbxproj'));

function findTarget(name: string): PBXNativeTarget {
  const target = xcodeProject.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `No native target has name=${name}`);
  return target;
}

function readPlist(relativePath: string): Record<string, unknown> {
  return plist.parse(readFileSync(path.join(iosDirectory, relativePath), 'utf8')) as Record<string, unknown>;
}

function readEntitlements(targetName: string): Record<string, unknown> {
  return readPlist(String(findTarget(targetName).getDefaultBuildSetting('CODE_SIGN_ENTITLEMENTS')));
}

describe('the widget extension', () => {
  it('is an app extension for iOS 17', () => {
    const target = findTarget('DayhueWidget');

    assert.equal(target.props.productType, 'com.apple.product-type.app-extension');
    assert.equal(target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'), 'app.dayhue.widget');
    assert.equal(Number(target.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')), 17);
  });

  it('is embedded in the app', () => {
    const embeddedPaths = findTarget('Dayhue')
      .props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .filter((phase) => phase.props.dstSubfolderSpec === PLUGINS_DESTINATION)
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path));

    assert.deepEqual(embeddedPaths, ['DayhueWidget.appex']);
  });

  for (const framework of ['AppIntents', 'SwiftUI', 'UserNotifications', 'WidgetKit']) {
    it(`links ${framework}`, () => {
      const { files } = findTarget('DayhueWidget').getFrameworksBuildPhase().props;

      assert.ok(files.some((file) => file.props.fileRef?.props.name === `${framework}.framework`));
    });
  }
});

describe('the iOS entitlements', () => {
  for (const targetName of ['Dayhue', 'DayhueWidget']) {
    it(`give ${targetName} the App Group`, () => {
      const appGroupIds = readEntitlements(targetName)['com.apple.security.application-groups'];

      assert.deepEqual(appGroupIds, [appContract.appGroupId]);
    });
  }

  it('give the app its CloudKit container', () => {
    const entitlements = readEntitlements('Dayhue');

    assert.deepEqual(entitlements['com.apple.developer.icloud-services'], ['CloudKit']);
    assert.deepEqual(entitlements['com.apple.developer.icloud-container-identifiers'], ['iCloud.app.dayhue']);
  });

  it('exclude push notifications', () => {
    assert.equal(readEntitlements('Dayhue')['aps-environment'], undefined);
  });
});

describe('the iOS app', () => {
  it('can add photos, but cannot read the library or use the camera or microphone', () => {
    const mediaKeys = Object.keys(readPlist('Dayhue/Info.plist')).filter((key) => /Camera|Microphone|Photo/.test(key));

    assert.deepEqual(mediaKeys, ['NSPhotoLibraryAddUsageDescription']);
  });

  it('permits the background task', () => {
    const taskIds = readPlist('Dayhue/Info.plist').BGTaskSchedulerPermittedIdentifiers;

    assert.deepEqual(taskIds, ['com.expo.modules.backgroundtask.processing']);
  });

  it('bundles the privacy manifest', () => {
    const { files } = findTarget('Dayhue').getResourcesBuildPhase().props;

    assert.ok(files.some((file) => file.props.fileRef?.props.path?.endsWith('PrivacyInfo.xcprivacy')));
  });

  it('declares no tracking and no collected data', () => {
    const manifest = readPlist('Dayhue/PrivacyInfo.xcprivacy');

    assert.equal(manifest.NSPrivacyTracking, false);
    assert.deepEqual(manifest.NSPrivacyTrackingDomains, []);
    assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  });

  it('autolinks the cloud-identity module', () => {
    const { modules } = runAutolinking<{ modules: { packageName: string }[] }>(projectDirectory, 'resolve', 'apple');

    assert.ok(modules.some(({ packageName }) => packageName === 'cloud-identity'));
  });
});
