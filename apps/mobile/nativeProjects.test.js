// No phone build runs in CI, so this reads the projects for what each library needs.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {DOMParser} from '@xmldom/xmldom';
import plist from 'plist';
import {Platform} from 'react-native';
import xcode from 'xcode';
import {version} from './package.json';
import {FONT} from './src/assets/styles/variables';

const read = (file) => fs.readFileSync(path.join(__dirname, file), 'utf8');

const refuse = (message) => {
  throw new Error(message);
};
const readXml = (file) =>
  new DOMParser({errorHandler: refuse}).parseFromString(read(file), 'text/xml');

const elements = (parent, tag) =>
  Array.from(parent.getElementsByTagName(tag), (element) =>
    Object.fromEntries(
      Array.from(element.attributes, ({name, value}) => [
        name.replace('android:', ''),
        value,
      ]),
    ),
  );

const android = () => {
  const MAIN = 'android/app/src/main';
  const manifest = readXml(`${MAIN}/AndroidManifest.xml`);
  const [application] = elements(manifest, 'application');
  const appGradle = read('android/app/build.gradle');
  const permissions = elements(manifest, 'uses-permission')
    .filter((permission) => permission['tools:node'] !== 'remove')
    .map(({name}) => name.replace('android.permission.', ''));

  test('asks for what the libraries need, and nothing else', () => {
    const needs = {
      netinfo: ['INTERNET', 'ACCESS_NETWORK_STATE'],
      webrtc: ['CAMERA', 'RECORD_AUDIO', 'CHANGE_NETWORK_STATE'],
      incallManager: ['MODIFY_AUDIO_SETTINGS', 'WAKE_LOCK', 'BLUETOOTH'],
      callService: [
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_CAMERA',
        'FOREGROUND_SERVICE_MICROPHONE',
      ],
      alarms: [
        'POST_NOTIFICATIONS',
        'SCHEDULE_EXACT_ALARM',
        'RECEIVE_BOOT_COMPLETED',
        'VIBRATE',
      ],
      geolocation: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
    };
    expect(permissions.sort()).toEqual(Object.values(needs).flat().sort());
  });

  test("replaces notifee's three-minute service with one for calls", () => {
    expect(elements(manifest, 'service')).toContainEqual({
      name: 'app.notifee.core.ForegroundService',
      exported: 'false',
      foregroundServiceType: 'microphone|camera',
      'tools:replace': 'android:foregroundServiceType',
    });
  });

  test('gives notifee its Maven folder, its icon and unrenamed classes', () => {
    expect(read('android/build.gradle')).toContain(
      "packageDir('@notifee/react-native'), 'android/libs'",
    );
    expect(
      elements(readXml(`${MAIN}/res/drawable/ic_notification.xml`), 'path'),
    ).toHaveLength(1);
    expect(appGradle).toContain('minifyEnabled false');
  });

  test('keeps data out of backups and transfers', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);
    for (const mode of ['cloud-backup', 'device-transfer']) {
      const excluded = elements(rules.getElementsByTagName(mode)[0], 'exclude');
      expect(excluded.map(({domain}) => domain)).toEqual([
        'root',
        'file',
        'database',
        'sharedpref',
        'external',
      ]);
    }
  });

  test('allows cleartext and the debug key only in debug builds', () => {
    expect(application.usesCleartextTraffic).toBe('false');
    const [debug] = elements(
      readXml('android/app/src/debug/AndroidManifest.xml'),
      'application',
    );
    expect(debug.usesCleartextTraffic).toBe('true');
    expect(appGradle).not.toMatch(/signingConfigs\.debug|Password ['"]/);
  });

  test('has every resource that it refers to', () => {
    const files = fs
      .readdirSync(path.join(__dirname, MAIN), {recursive: true})
      .filter((file) => file.endsWith('.xml'));
    const defined = files.flatMap((file) => {
      const xml = readXml(`${MAIN}/${file}`);
      const kind = path.basename(path.dirname(file)).split('-')[0];
      return kind === 'values'
        ? ['string', 'color', 'style'].flatMap((tag) =>
            elements(xml, tag).map(({name}) => `@${tag}/${name}`),
          )
        : `@${kind}/${path.basename(file, '.xml')}`;
    });
    const used = files.flatMap(
      (file) => read(`${MAIN}/${file}`).match(/@\w+\/\w+/g) ?? [],
    );
    expect(defined).toEqual(expect.arrayContaining(used));
  });

  test("bundles fonts under the theme's names", () => {
    const weights = appGradle.match(/(?<='\d00)[A-Za-z]+(?=')/g);
    expect(appGradle).toContain("rename 'Nunito_[0-9]+(.+)', 'Nunito-$1'");
    expect(weights.map((weight) => `Nunito-${weight}`)).toEqual(
      Object.values(FONT),
    );
  });
};

const ios = () => {
  const APP = 'ios/TelehealthGuidance';
  const info = plist.parse(read(`${APP}/Info.plist`));
  const project = xcode
    .project(path.join(__dirname, `${APP}.xcodeproj/project.pbxproj`))
    .parseSync();
  const entries = (section) =>
    Object.values(section).filter((entry) => entry.isa);
  const files = entries(project.pbxFileReferenceSection())
    .filter(({sourceTree}) => sourceTree !== 'BUILT_PRODUCTS_DIR')
    .map((file) => path.join('ios', file.path.replaceAll('"', '')))
    .filter((file) => !file.includes('Pods/'));
  const resources = project
    .pbxResourcesBuildPhaseObj()
    .files.map(({comment}) => comment.replace(' in Resources', ''));

  test('refers only to files and objects that exist', () => {
    expect(
      files.filter((file) => !fs.existsSync(path.join(__dirname, file))),
    ).toEqual([]);
    const defined = Object.values(project.hash.project.objects).flatMap(
      Object.keys,
    );
    const used = read(`${APP}.xcodeproj/project.pbxproj`).match(
      /\b[0-9A-F]{24}\b/g,
    );
    expect(defined).toEqual(expect.arrayContaining(used));
  });

  test('compiles a handler for each permission, and explains it in both languages', () => {
    const handlers = /setup_permissions\(\[(.*)\]\)/
      .exec(read('ios/Podfile'))[1]
      .match(/\w+/g);
    expect(handlers).toEqual(['Camera', 'LocationWhenInUse', 'Microphone']);
    const keys = Object.keys(info).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    // The share sheet's "Save Image" crashes an app that lacks the last one.
    for (const name of [...handlers, 'PhotoLibrary', 'PhotoLibraryAdd']) {
      expect(keys).toContain(`NS${name}UsageDescription`);
    }
    for (const key of keys) {
      expect(read(`${APP}/en.lproj/InfoPlist.strings`)).toContain(
        `"${key}" = "${info[key]}";`,
      );
      expect(read(`${APP}/pt-BR.lproj/InfoPlist.strings`)).toContain(
        `"${key}" = "`,
      );
    }
    expect(resources).toContain('InfoPlist.strings');
  });

  test('keeps a call audible in the background, and lets alarms be time-sensitive', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
    const entitlements = read(
      `ios/${project.getBuildProperty('CODE_SIGN_ENTITLEMENTS', 'Release')}`,
    );
    expect(plist.parse(entitlements)).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('allows no cleartext to the internet', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('ships a privacy manifest that covers what the libraries use', () => {
    const privacy = plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`));
    expect(resources).toContain('PrivacyInfo.xcprivacy');
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(
      privacy.NSPrivacyAccessedAPITypes.map(
        (api) => api.NSPrivacyAccessedAPIType,
      ),
    ).toEqual(
      ['FileTimestamp', 'UserDefaults', 'SystemBootTime', 'DiskSpace'].map(
        (name) => `NSPrivacyAccessedAPICategory${name}`,
      ),
    );
  });

  test("bundles fonts whose PostScript names are the theme's", () => {
    const fonts = files.filter((file) => file.endsWith('.ttf'));
    const names = fonts.map((file) => path.basename(file));
    expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...names]);
    expect(resources).toEqual(expect.arrayContaining(names));
    Object.values(FONT).forEach((family, index) => {
      const utf16BigEndian = Buffer.from(family, 'utf16le').swap16();
      expect(
        fs
          .readFileSync(path.join(__dirname, fonts[index]))
          .includes(utf16BigEndian),
      ).toBe(true);
    });
  });

  test("carries the package's version", () => {
    expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
      version,
    );
  });
};

describe(`the ${Platform.OS} project`, Platform.select({android, ios}));

test('a release build refuses a server address that is not HTTPS', () => {
  const settingsFor = (address) =>
    execFileSync(
      process.execPath,
      [path.join(__dirname, 'buildSettings.js'), '--release'],
      {
        env: {EXPO_PUBLIC_API_URL: address},
        stdio: 'pipe',
      },
    );
  expect(JSON.parse(settingsFor('https://health.test')).apiUrl).toBe(
    'https://health.test',
  );
  expect(() => settingsFor('http://health.test')).toThrow(
    'EXPO_PUBLIC_API_URL',
  );
  expect(() => settingsFor('')).toThrow('EXPO_PUBLIC_API_URL');
});
