import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  copyProject,
  readXcodeTargets,
  resolveAutolinkedModules,
  runPrebuild,
} from './prebuiltProject';

const PREBUILD_TIMEOUT_MS = 180_000;
const APP_GROUP = 'group.app.vowfire';
const TARGET_NAMES = ['Vowfire', 'VowfireWidget', 'VowfireWatch', 'VowfireComplication'];

let projectRoot;
let targets;
let manifest;

const readText = (...segments) => readFileSync(path.join(projectRoot, ...segments), 'utf8');
const readAndroidXml = (name) => XML.parseXMLAsync(readText('android/app/src/main', name));
const readPlistDictionary = async (name) =>
  (await XML.parseXMLAsync(readText('ios', name))).plist.dict[0];
const listSharedPaths = (directory) =>
  readdirSync(directory).map((name) => `../${directory}/${name}`);

beforeAll(async () => {
  projectRoot = await copyProject();
  await runPrebuild(projectRoot);
  targets = readXcodeTargets(projectRoot);
  manifest = await readAndroidXml('AndroidManifest.xml');
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android project', () => {
  const getApplication = () => AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const listPermissions = ({ isBlocked }) =>
    manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name']);

  // Play Billing and WorkManager add theirs from Maven artifacts, which only Gradle resolves.
  it('requests only the permissions in use, with those of the autolinked modules', async () => {
    const modules = await resolveAutolinkedModules(projectRoot, 'android');
    const libraryPermissions = modules
      .flatMap(({ projects }) => projects ?? [])
      .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((filePath) => [
        ...readFileSync(filePath, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
      ])
      .map(([, name]) => name);

    const permissions = new Set([...listPermissions({ isBlocked: false }), ...libraryPermissions]);
    for (const name of listPermissions({ isBlocked: true })) permissions.delete(name);

    expect([...permissions].sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it('blocks the push permission', () => {
    expect(listPermissions({ isBlocked: true })).toContain(
      'com.google.android.c2dm.permission.RECEIVE',
    );
  });

  it('turns system backup off', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (channel) => {
    const resourceName = getApplication().$['android:dataExtractionRules'].replace('@', 'res/');
    const rules = (await readAndroidXml(`${resourceName}.xml`))['data-extraction-rules'];

    const domains = rules[channel][0].exclude.map(({ $ }) => $.domain);

    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  it('raises the size limit of AsyncStorage', () => {
    expect(readText('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  it('registers the widget', () => {
    expect(getApplication().receiver.map(({ $ }) => $)).toMatchObject([
      { 'android:name': '.widget.Vow', 'android:label': 'Vowfire' },
    ]);
  });

  it('refreshes the widget every 30 minutes', async () => {
    const provider = (await readAndroidXml('res/xml/widgetprovider_vow.xml'))['appwidget-provider'];

    expect(provider.$['android:updatePeriodMillis']).toBe('1800000');
  });

  it("bundles the widget's fonts", () => {
    expect(readdirSync(path.join(projectRoot, 'android/app/src/main/assets/fonts'))).toEqual(
      expect.arrayContaining(['Inter_500Medium.ttf', 'Inter_600SemiBold.ttf']),
    );
  });
});

describe('Xcode project', () => {
  it('embeds the widget and the watch app in the phone app', () => {
    expect(targets.Vowfire.embeddedProducts).toEqual(['VowfireWatch.app', 'VowfireWidget.appex']);
  });

  it('embeds the complication in the watch app', () => {
    expect(targets.VowfireWatch.embeddedProducts).toEqual(['VowfireComplication.appex']);
  });

  it('nests each bundle identifier in that of its container', () => {
    expect(TARGET_NAMES.map((name) => targets[name].settings.PRODUCT_BUNDLE_IDENTIFIER)).toEqual([
      'app.vowfire',
      'app.vowfire.widget',
      'app.vowfire.watch',
      'app.vowfire.watch.complication',
    ]);
  });

  it('pairs the watch app with the phone app', () => {
    expect(targets.VowfireWatch.settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(
      'app.vowfire',
    );
  });

  it.each(TARGET_NAMES)('gives %s the App Group and no other entitlement', async (name) => {
    expect(await readPlistDictionary(targets[name].settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      key: ['com.apple.security.application-groups'],
      array: [{ string: [APP_GROUP] }],
    });
  });

  it('uses the same App Group in Swift', () => {
    expect(readText('modules/shared-store/ios/Core/AppGroup.swift')).toContain(`"${APP_GROUP}"`);
  });

  it('gives the phone app no background mode and no permission prompt', async () => {
    const { key: keys } = await readPlistDictionary(targets.Vowfire.settings.INFOPLIST_FILE);

    expect(keys.filter((key) => /BackgroundModes|UsageDescription/.test(key))).toEqual([]);
  });

  it('adopts the scene life cycle', async () => {
    const { key: keys } = await readPlistDictionary(targets.Vowfire.settings.INFOPLIST_FILE);

    expect(keys).toContain('UIApplicationSceneManifest');
  });

  it('gives the watch app the mindfulness runtime', () => {
    expect(readText('ios', targets.VowfireWatch.settings.INFOPLIST_FILE)).toMatch(
      /WKBackgroundModes<\/key>\s*<array>\s*<string>mindfulness</,
    );
  });

  it.each([
    ['modules/shared-store/ios/Core', TARGET_NAMES],
    ['modules/shared-store/ios/Reminders', ['Vowfire', 'VowfireWidget']],
    ['targets/common', ['VowfireWidget', 'VowfireWatch', 'VowfireComplication']],
  ])('compiles %s into %j', (directory, expectedNames) => {
    const names = TARGET_NAMES.filter((name) =>
      listSharedPaths(directory).every((filePath) => targets[name].sourcePaths.includes(filePath)),
    );

    expect(names).toEqual(expectedNames);
  });

  it("compiles the widget's intent into the phone app, where it runs", () => {
    expect(targets.Vowfire.sourcePaths).toContain('../targets/widget/_shared/AnswerIntent.swift');
  });
});

describe('autolinking', () => {
  it('links both local modules on iOS', async () => {
    const modules = await resolveAutolinkedModules(projectRoot, 'apple');

    expect(
      modules.filter(({ packageName }) => ['billing', 'shared-store'].includes(packageName)),
    ).toMatchObject([
      { modules: [{ class: 'BillingModule' }] },
      {
        modules: [{ class: 'SharedStoreModule' }],
        appDelegateSubscribers: ['SharedStoreAppDelegateSubscriber'],
      },
    ]);
  });

  it('links only the billing module on Android', async () => {
    const modules = await resolveAutolinkedModules(projectRoot, 'android');

    const names = modules.map(({ packageName }) => packageName);

    expect(names.filter((name) => ['billing', 'shared-store'].includes(name))).toEqual(['billing']);
  });
});
