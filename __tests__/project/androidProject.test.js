import fs from 'node:fs';
import path from 'node:path';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { name as componentName } from '../../app.json';
import {
  ANDROID_DIRECTORY,
  KOTLIN_DIRECTORY,
  listFiles,
  listMatches,
  readFiles,
  readText,
  resolvePath,
} from './support/projectFiles';

const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;

const kotlinCode = readFiles([KOTLIN_DIRECTORY], /\.kt$/);
const buildScript = readText('android/app/build.gradle');

const parseXml = filePath =>
  new DOMParser({ onError: onErrorStopParsing }).parseFromString(
    readText(filePath),
    'text/xml',
  );

const listElements = (parent, tagName) => [
  ...parent.getElementsByTagName(tagName),
];

const listAttributes = (parent, tagName, attributeName = 'android:name') =>
  listElements(parent, tagName).map(element =>
    element.getAttribute(attributeName),
  );

describe('the Android manifest', () => {
  const manifest = parseXml(`${ANDROID_DIRECTORY}/AndroidManifest.xml`);

  const findComponent = name =>
    listElements(manifest, '*').find(element =>
      element.getAttribute('android:name')?.endsWith(`.${name}`),
    );

  const parseReferencedXml = reference =>
    parseXml(`${RESOURCE_DIRECTORY}/${reference.slice(1)}.xml`);

  test('declares exactly the components that the code defines', () => {
    const definedNames = listFiles([KOTLIN_DIRECTORY], /\.kt$/).flatMap(
      filePath =>
        listMatches(
          readText(filePath),
          /^class (\w+) : \w*(?:Application|Activity|Receiver|WidgetProvider|Service)\(\)/gm,
        ).map(className =>
          `${path.dirname(filePath)}/${className}`
            .replace(KOTLIN_DIRECTORY, '')
            .replaceAll('/', '.'),
        ),
    );
    const declaredNames = [
      'application',
      'activity',
      'receiver',
      'service',
    ].flatMap(tagName => listAttributes(manifest, tagName));
    expect(declaredNames.sort()).toEqual(definedNames.sort());
  });

  test.each([
    ['MainActivity', 'android.intent.action.MAIN'],
    ['MainActivity', 'android.intent.action.VIEW'],
    ['SingleHabitWidget', 'android.appwidget.action.APPWIDGET_UPDATE'],
    ['HabitGridWidget', 'android.appwidget.action.APPWIDGET_UPDATE'],
    ['WidgetSetupActivity', 'android.appwidget.action.APPWIDGET_CONFIGURE'],
    ['HabitTileService', 'android.service.quicksettings.action.QS_TILE'],
    [
      'TileSetupActivity',
      'android.service.quicksettings.action.QS_TILE_PREFERENCES',
    ],
    ['RefreshReceiver', 'android.intent.action.BOOT_COMPLETED'],
    ['RefreshReceiver', 'android.intent.action.TIME_SET'],
    ['RefreshReceiver', 'android.intent.action.TIMEZONE_CHANGED'],
    [
      'WorkoutPrivacyActivity',
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    ],
    ['PermissionUsageActivity', 'android.intent.action.VIEW_PERMISSION_USAGE'],
  ])('gives %s the action %s', (name, action) => {
    expect(listAttributes(findComponent(name), 'action')).toContain(action);
  });

  test.each([
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'health.READ_EXERCISE',
    'health.READ_HEALTH_DATA_IN_BACKGROUND',
  ])('requests %s', permission => {
    expect(listAttributes(manifest, 'uses-permission')).toContain(
      `android.permission.${permission}`,
    );
  });

  test('opens amble links in the main activity', () => {
    expect(
      listAttributes(findComponent('MainActivity'), 'data', 'android:scheme'),
    ).toEqual(['amble']);
  });

  test('does not let other apps send widget taps', () => {
    expect(findComponent('TapReceiver').getAttribute('android:exported')).toBe(
      'false',
    );
  });

  test.each(['SingleHabitWidget', 'HabitGridWidget'])(
    'gives %s its configuration screen',
    name => {
      const [reference] = listAttributes(
        findComponent(name),
        'meta-data',
        'android:resource',
      );
      expect(
        listAttributes(
          parseReferencedXml(reference),
          'appwidget-provider',
          'android:configure',
        ),
      ).toEqual(['app.amble.habits.widgets.WidgetSetupActivity']);
    },
  );

  test.each([
    ['full-backup-content', 'android:fullBackupContent'],
    ['cloud-backup', 'android:dataExtractionRules'],
    ['device-transfer', 'android:dataExtractionRules'],
  ])('includes only the habit database in %s', (tagName, attributeName) => {
    const application = findComponent('MainApplication');
    const rules = parseReferencedXml(application.getAttribute(attributeName));
    const [section] = listElements(rules, tagName);
    expect(application.getAttribute('android:allowBackup')).toBe('true');
    // AsyncStorage creates its files under the directory of Context.getDatabasePath.
    expect(listAttributes(section, 'include', 'domain')).toEqual(['database']);
    expect(listAttributes(section, 'include', 'path')).toEqual([
      'async-storage/databases/amble/',
    ]);
  });
});

describe('the Android resources', () => {
  test('are well-formed XML', () => {
    const xmlPaths = listFiles([RESOURCE_DIRECTORY], /\.xml$/);
    expect(() => xmlPaths.forEach(parseXml)).not.toThrow();
  });

  test('are exactly those that the code and the XML refer to', () => {
    const xmlText = readFiles([ANDROID_DIRECTORY], /\.xml$/);
    const definedNames = [
      ...listMatches(
        listFiles([RESOURCE_DIRECTORY], /res\/(?!values)/).join('\n'),
        /res\/([a-z]+)[\w-]*\/(\w+)\./g,
      ),
      ...listMatches(
        readFiles([`${RESOURCE_DIRECTORY}/values`], /\.xml$/),
        /<(color|dimen|string|style) name="(\w+)"/g,
      ),
      ...listMatches(xmlText, /@\+(id)\/(\w+)/g),
    ];
    const usedNames = [
      ...listMatches(xmlText, /@([a-z]+)\/(\w+)/g),
      ...listMatches(kotlinCode, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ];
    expect(new Set(usedNames)).toEqual(new Set(definedNames));
  });

  test('use only views that RemoteViews can inflate in widget layouts', () => {
    const layouts = readFiles([`${RESOURCE_DIRECTORY}/layout`], /widget_/);
    expect(listMatches(layouts, /<([\w.]+)/g)).toEqual([
      'FrameLayout',
      'ImageView',
      'LinearLayout',
      'TextView',
    ]);
  });

  test.each([
    ['dm_sans_bold.ttf', 'DMSans-Bold.ttf'],
    ['dm_sans_regular.ttf', 'DMSans-Regular.ttf'],
  ])('have %s equal to the asset %s', (resourceName, assetName) => {
    const [resource, asset] = [
      `${RESOURCE_DIRECTORY}/font/${resourceName}`,
      `assets/fonts/${assetName}`,
    ].map(filePath => fs.readFileSync(resolvePath(filePath)));
    expect(resource.equals(asset)).toBe(true);
  });
});

describe('the Android app', () => {
  test('starts the registered component', () => {
    expect(kotlinCode).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });

  test('packages the fonts as assets', () => {
    const [directory] = listMatches(buildScript, /assets\.srcDir "(.+)"/g);
    expect(path.join('android/app', directory, 'fonts')).toBe('assets/fonts');
  });

  test('declares a dependency for every library that it imports', () => {
    const importedLibraries = listMatches(
      kotlinCode,
      /^import (?:androidx|kotlinx|com\.google)\.(\w+)/gm,
    );
    const dependencies = listMatches(buildScript, /implementation\("(.+)"\)/g);
    const missingLibraries = importedLibraries.filter(
      library => !dependencies.some(name => name.includes(library)),
    );
    expect(missingLibraries).toEqual([]);
  });

  test('defines every name that it imports from its own packages', () => {
    const importedNames = listMatches(
      kotlinCode,
      /^import app\.amble\.habits\.(?!R$)(.+)$/gm,
    );
    const undefinedNames = importedNames.filter(importedName => {
      const { dir, name } = path.parse(importedName.replaceAll('.', '/'));
      const code = readFiles([path.join(KOTLIN_DIRECTORY, dir)], /\.kt$/);
      return !new RegExp(`(class|object|fun) (\\w+\\.)?${name}\\b`).test(code);
    });
    expect(undefinedNames).toEqual([]);
  });
});
