import { parseSync, traverse } from '@babel/core';
import {
  KOTLIN_DIRECTORY,
  listFiles,
  listMatches,
  readFiles,
  readText,
} from './support/projectFiles';

const IOS_BRIDGE_DIRECTORY = 'ios/Amble/Bridges';
// Android has headless tasks and Linking.getInitialURL for these.
const IOS_ONLY_MODULES = /^(AmbleBackgroundWake|AmbleLinks)\./;

const formatSignature = (moduleName, methodName, argumentCount) =>
  `${moduleName}.${methodName}/${argumentCount}`;

const listCalledSignatures = () => {
  const signatures = [];
  for (const filePath of listFiles(['platform/native'], /\.js$/)) {
    traverse(parseSync(readText(filePath), { filename: filePath }), {
      CallExpression({ node }) {
        const { object, property } = node.callee;
        if (object?.name?.startsWith('Amble')) {
          signatures.push(
            formatSignature(object.name, property.name, node.arguments.length),
          );
        }
      },
    });
  }
  return [...new Set(signatures)].sort();
};

/** Counts the parameters that JavaScript passes, which excludes those of a promise. */
const countArguments = parameters =>
  parameters.match(/:(?! Promise|\(RCTPromise)/g)?.length ?? 0;

const kotlinMethods = listFiles([`${KOTLIN_DIRECTORY}/bridges`], /\.kt$/)
  .map(readText)
  .flatMap(code =>
    [...code.matchAll(/@ReactMethod(.*)\s+fun (\w+)\((.*?)\)(.*)/g)].map(
      ([, options, name, parameters, remainder]) => ({
        moduleName: code.match(/NAME = "(\w+)"/)[1],
        name,
        parameters,
        isSynchronous: options.includes('isBlockingSynchronousMethod = true'),
        returnsUnit: remainder.startsWith(' {'),
      }),
    ),
  );

const objectiveCMethods = [
  ...readText(`${IOS_BRIDGE_DIRECTORY}/AmbleModules.m`).matchAll(
    /RCT_EXTERN_MODULE\((\w+)(.*?)@end/gs,
  ),
].flatMap(([, moduleName, body]) =>
  [...body.matchAll(/(SYNCHRONOUS_)?METHOD\((\w+)(.*)\)/g)].map(
    ([, synchronousPrefix, name, parameters]) => ({
      moduleName,
      name,
      parameters,
      isSynchronous: synchronousPrefix !== undefined,
    }),
  ),
);

const listSignatures = methods =>
  methods
    .map(({ moduleName, name, parameters }) =>
      formatSignature(moduleName, name, countArguments(parameters)),
    )
    .sort();

test('iOS exports exactly the methods that JavaScript calls', () => {
  expect(listSignatures(objectiveCMethods)).toEqual(listCalledSignatures());
});

test('Android exports exactly the methods that JavaScript calls', () => {
  const expectedSignatures = [
    ...listCalledSignatures().filter(name => !IOS_ONLY_MODULES.test(name)),
    // NativeEventEmitter calls these.
    'AmbleClock.addListener/1',
    'AmbleClock.removeListeners/1',
  ];
  expect(listSignatures(kotlinMethods)).toEqual(expectedSignatures.sort());
});

test.each([
  ['iOS', objectiveCMethods],
  ['Android', kotlinMethods],
])('only getUtcOffset is synchronous on %s', (_, methods) => {
  expect(
    listSignatures(methods.filter(method => method.isSynchronous)),
  ).toEqual(['AmbleClock.getUtcOffset/1']);
});

test('every asynchronous Kotlin method returns Unit, as React Native requires', () => {
  expect(
    kotlinMethods.filter(
      method => !method.isSynchronous && !method.returnsUnit,
    ),
  ).toEqual([]);
});

test.each(objectiveCMethods)(
  'Swift implements the selector of $moduleName $name',
  ({ moduleName, name, parameters }) => {
    const code = readText(`${IOS_BRIDGE_DIRECTORY}/${moduleName}.swift`);
    const parameterPatterns = [...parameters.matchAll(/(\w*):/g)].map(
      ([, label]) => `${label || '_ \\w+'}: [^,)]+`,
    );
    expect(code).toContain(`@objc(${moduleName})`);
    expect(code).toMatch(
      new RegExp(`@objc func ${name}\\(${parameterPatterns.join(', ')}\\)`),
    );
  },
);

test('the Android package registers every module', () => {
  const code = readFiles([`${KOTLIN_DIRECTORY}/bridges`], /\.kt$/);
  expect(listMatches(code, /(\w+)\.NAME to ::\1/g)).toEqual(
    listMatches(code, /^class (\w+Module)\(/gm),
  );
});

test.each([
  ['AmbleClockChanged', IOS_BRIDGE_DIRECTORY],
  ['AmbleClockChanged', KOTLIN_DIRECTORY],
  ['AmbleWakeRequested', IOS_BRIDGE_DIRECTORY],
  ['AmbleWake', KOTLIN_DIRECTORY],
])('JavaScript listens for %s, which %s sends', (eventName, directory) => {
  expect(readFiles(['platform/native'], /\.js$/)).toContain(`'${eventName}'`);
  expect(readFiles([directory], /\.(swift|kt)$/)).toContain(`"${eventName}"`);
});
