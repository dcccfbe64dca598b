import path from 'node:path';
import plist from 'plist';
import { name as componentName } from '../../app.json';
import { listFiles, listMatches, readText } from './support/projectFiles';
import { readTarget } from './support/xcodeProject';

const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const listBaseNames = (directory, pattern) =>
  listFiles([directory], pattern).map(filePath => path.basename(filePath));

const readCode = target => target.sources.map(readText).join('\n');

describe.each(['Amble', 'AmbleWidgets'])('the Xcode target %s', targetName => {
  const directory = `ios/${targetName}`;
  const target = readTarget(targetName);

  test('compiles its own and the shared source files', () => {
    expect(target.sources).toEqual(
      listFiles([directory, 'ios/Core', 'ios/Shared'], /\.(swift|m)$/),
    );
  });

  test('bundles its resources and the fonts', () => {
    expect(target.resources).toEqual(
      listFiles([directory, 'assets/fonts'], /\.(xcassets|xcprivacy|ttf|txt)$/),
    );
  });

  test('registers the fonts', () => {
    expect(target.info.UIAppFonts).toEqual(
      expect.arrayContaining(listBaseNames('assets/fonts', /\.ttf$/)),
    );
  });

  test('defines every colour that its code names', () => {
    const usedNames = listMatches(
      readCode(target),
      /Color\((?:named: )?"(\w+)"\)/g,
    );
    expect(listBaseNames(directory, /\.colorset$/)).toEqual(
      expect.arrayContaining(usedNames.map(name => `${name}.colorset`)),
    );
  });

  test.each(['Debug', 'Release'])(
    'is entitled to the App Group that it opens in %s',
    configurationName => {
      const { info, entitlements } = readTarget(targetName, configurationName);
      expect(info.AmbleAppGroup).toBe('group.app.amble.habits');
      expect(entitlements['com.apple.security.application-groups']).toEqual([
        info.AmbleAppGroup,
      ]);
    },
  );

  test('runs on phones and tablets from iOS 18', () => {
    expect(target.getSetting('TARGETED_DEVICE_FAMILY')).toBe('1,2');
    expect(target.getSetting('IPHONEOS_DEPLOYMENT_TARGET')).toBe('18.0');
  });
});

describe('the iOS app', () => {
  const app = readTarget('Amble');
  const code = readCode(app);

  test('builds and embeds the widget extension', () => {
    expect(app.dependencyNames).toEqual(['AmbleWidgets']);
    expect(app.embeddedProducts).toEqual(['ios/AmbleWidgets.appex']);
  });

  test('starts the registered component from its scene delegate', () => {
    const [scene] =
      app.info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [, className] = scene.UISceneDelegateClassName.split('.');
    expect(code).toContain(`class ${className}:`);
    expect(code).toContain(`withModuleName: "${componentName}"`);
  });

  test('opens amble links', () => {
    expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['amble']);
  });

  test('registers the icon font', () => {
    const [fontName] = listBaseNames(ICON_FONT_DIRECTORY, /\.ttf$/);
    expect(app.info.UIAppFonts).toContain(fontName);
  });

  test('may read HealthKit in the background', () => {
    expect(app.info.NSHealthShareUsageDescription).toMatch(/workouts/);
    expect(app.entitlements).toMatchObject({
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
    });
  });

  test('is permitted the refresh task that it registers', () => {
    expect(app.info.UIBackgroundModes).toEqual(['fetch']);
    expect(app.info.BGTaskSchedulerPermittedIdentifiers).toEqual(
      listMatches(code, /refreshTaskIdentifier = "(.+)"/g),
    );
  });

  test('has the assets of its launch screen and icon', () => {
    const { UIColorName, UIImageName } = app.info.UILaunchScreen;
    expect(listBaseNames('ios/Amble', /set$/)).toEqual(
      expect.arrayContaining([
        `${UIColorName}.colorset`,
        `${UIImageName}.imageset`,
        `${app.getSetting('ASSETCATALOG_COMPILER_APPICON_NAME')}.appiconset`,
      ]),
    );
  });

  test.each(listFiles(['ios/Amble'], /\.(imageset|appiconset)$/))(
    'has the images that %s lists',
    directory => {
      const { images } = JSON.parse(readText(`${directory}/Contents.json`));
      expect(images.map(image => image.filename).sort()).toEqual(
        listBaseNames(directory, /\.png$/),
      );
    },
  );

  test('declares what sync stores, and no tracking', () => {
    const manifest = plist.parse(readText('ios/Amble/PrivacyInfo.xcprivacy'));
    expect(manifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'EmailAddress',
        'UserID',
        'OtherUserContent',
        'Fitness',
      ].map(type => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeTracking: false,
      })),
    });
  });
});

describe('the widget extension', () => {
  const extension = readTarget('AmbleWidgets');
  const code = readCode(extension);

  test("is a WidgetKit extension with the app's id prefix and version", () => {
    const { info } = readTarget('Amble');
    expect(extension.info).toMatchObject({
      CFBundleIdentifier: `${info.CFBundleIdentifier}.widgets`,
      CFBundleShortVersionString: info.CFBundleShortVersionString,
      CFBundleVersion: info.CFBundleVersion,
      NSExtension: {
        NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
      },
    });
  });

  test('lists every widget and control in its bundle', () => {
    const bundleCode = readText('ios/AmbleWidgets/AmbleWidgetBundle.swift');
    expect(listMatches(bundleCode, /(\w+)\(\)/g)).toEqual(
      listMatches(code, /struct (\w+): (?:Control)?Widget \{/g),
    );
  });

  test('uses the fonts that it registers', () => {
    const usedNames = listMatches(code, /Font\.custom\("([\w-]+)"/g);
    expect(usedNames.map(name => `${name}.ttf`)).toEqual(
      extension.info.UIAppFonts,
    );
  });

  test('imports only system frameworks, since it links no pods', () => {
    expect(listMatches(code, /^import (\w+)/gm)).toEqual([
      'AppIntents',
      'Foundation',
      'SwiftUI',
      'UserNotifications',
      'WidgetKit',
      'os',
    ]);
  });
});
