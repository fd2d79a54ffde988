import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Prebuild runs on a copy of these, because it also writes into targets/. */
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const HEALTHKIT_KEY = 'com.apple.developer.healthkit';
const HEALTH_USAGE_KEYS = ['NSHealthShareUsageDescription', 'NSHealthUpdateUsageDescription'];

function runCommand(directory: string, commandArguments: string[]): string {
  return execFileSync('npx', commandArguments, { cwd: directory, encoding: 'utf8' });
}

function readTarget(iosDirectory: string, name: string) {
  const project = XcodeProject.open(path.join(iosDirectory, 'Splitline.xcodeproj/project.pbxproj'));
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  assert.ok(PBXNativeTarget.is(target), `The project has no target named ${name}`);
  const settings = target.getDefaultConfiguration().props.buildSettings;

  const readPlist = (settingPath: string | undefined) => {
    assert.ok(settingPath, `${name} lacks INFOPLIST_FILE or CODE_SIGN_ENTITLEMENTS`);
    const text = readFileSync(path.join(iosDirectory, settingPath), 'utf8');
    return plist.parse(text) as Record<string, unknown>;
  };
  return {
    name,
    settings,
    bundleId: String(settings.PRODUCT_BUNDLE_IDENTIFIER),
    info: readPlist(settings.INFOPLIST_FILE),
    entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
    embeddedProducts: target.props.buildPhases
      .filter(phase => PBXCopyFilesBuildPhase.is(phase))
      .flatMap(phase => phase.props.files.map(file => file.props.fileRef?.props.path)),
  };
}
type Target = ReturnType<typeof readTarget>;

function checkHealthAccess({ name, info, entitlements }: Target): void {
  assert.equal(entitlements[HEALTHKIT_KEY], true, `${name} lacks ${HEALTHKIT_KEY}`);
  for (const key of HEALTH_USAGE_KEYS) {
    assert.ok(info[key], `${name} lacks ${key}`);
  }
}

/** Checks what the watch app and its widget have in common. */
function checkWatchTarget(target: Target, host: Target, productName: string, appGroup: string) {
  const { name, settings, bundleId, info, entitlements } = target;
  assert.equal(settings.SDKROOT, 'watchos', `${name} is not built for watchOS`);
  assert.ok(Number(settings.WATCHOS_DEPLOYMENT_TARGET) >= 11, `${name} needs watchOS 11 APIs`);
  assert.ok(bundleId.startsWith(`${host.bundleId}.`), `${bundleId} must extend ${host.bundleId}`);
  assert.ok(host.embeddedProducts.includes(productName), `${host.name} must embed ${productName}`);
  assert.deepEqual(entitlements[APP_GROUPS_KEY], [appGroup], `${name} lacks ${appGroup}`);
  assert.equal(info.AppGroupIdentifier, appGroup, `${name}'s Info.plist must name ${appGroup}`);
}

function checkTargets(iosDirectory: string): void {
  const phone = readTarget(iosDirectory, 'Splitline');
  const watch = readTarget(iosDirectory, 'SplitlineWatch');
  const widget = readTarget(iosDirectory, 'SplitlineWidget');
  const appGroup = `group.${phone.bundleId}`;

  // The phone opens the watch app through HealthKit.
  checkHealthAccess(phone);

  checkHealthAccess(watch);
  checkWatchTarget(watch, phone, 'SplitlineWatch.app', appGroup);
  assert.equal(watch.settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier, phone.bundleId);
  assert.deepEqual(watch.info.WKBackgroundModes, ['workout-processing']);
  assert.deepEqual(watch.info.UIBackgroundModes, ['audio']);

  checkWatchTarget(widget, watch, 'SplitlineWidget.appex', appGroup);
  assert.match(JSON.stringify(widget.info.NSExtension), /"com\.apple\.widgetkit-extension"/);
}

function checkAutolinking(directory: string): void {
  const output = runCommand(directory, [
    'expo-modules-autolinking',
    'resolve',
    '-p',
    'apple',
    '--json',
  ]);
  for (const className of ['WatchLinkModule', 'WatchLinkAppDelegateSubscriber']) {
    assert.ok(output.includes(className), `Autolinking does not find ${className}`);
  }
}

const directory = mkdtempSync(path.join(tmpdir(), 'splitline-prebuild-'));
try {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  runCommand(directory, ['expo', 'prebuild', '--no-install']);
  checkTargets(path.join(directory, 'ios'));
  checkAutolinking(directory);
  console.log('Prebuild yields the watch app, its widget and the WatchLink module');
} finally {
  rmSync(directory, { recursive: true, force: true });
}
