import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { readText, resolvePath } from './projectFiles';

const { objects, rootObject } = xcode
  .project(resolvePath('ios/Amble.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

const objectsById = Object.assign({}, ...Object.values(objects));
const project = objectsById[rootObject];

const removeQuotes = value => String(value).replace(/^"|"$/g, '');

const resolveReferences = references =>
  references.map(({ value }) => objectsById[value]);

const listFileEntries = (id, parentPath) => {
  const { children, path: relativePath = '' } = objectsById[id];
  const fullPath = path.join(parentPath, removeQuotes(relativePath));
  return children
    ? children.flatMap(({ value }) => listFileEntries(value, fullPath))
    : [[id, fullPath]];
};

const pathsById = new Map(listFileEntries(project.mainGroup, 'ios'));

const getBuildSettings = (owner, configurationName) =>
  resolveReferences(
    objectsById[owner.buildConfigurationList].buildConfigurations,
  ).find(({ name }) => name === configurationName).buildSettings;

/** Describes a target. Build settings are expanded in its settings and property lists. */
export const readTarget = (targetName, configurationName = 'Release') => {
  const target = resolveReferences(project.targets).find(
    ({ name }) => name === targetName,
  );
  const settings = {
    ...getBuildSettings(project, configurationName),
    ...getBuildSettings(target, configurationName),
  };
  const expandSettings = text =>
    text.replace(/\$\((\w+)\)/g, (reference, name) =>
      name in settings ? getSetting(name) : reference,
    );
  const getSetting = name => expandSettings(removeQuotes(settings[name]));
  const readPropertyList = settingName =>
    plist.parse(expandSettings(readText(`ios/${getSetting(settingName)}`)));
  const listPhaseFiles = phaseType =>
    resolveReferences(target.buildPhases)
      .filter(({ isa }) => isa === phaseType)
      .flatMap(({ files }) => resolveReferences(files))
      .map(({ fileRef }) => pathsById.get(fileRef))
      .sort();

  return {
    getSetting,
    info: readPropertyList('INFOPLIST_FILE'),
    entitlements: readPropertyList('CODE_SIGN_ENTITLEMENTS'),
    sources: listPhaseFiles('PBXSourcesBuildPhase'),
    resources: listPhaseFiles('PBXResourcesBuildPhase'),
    embeddedProducts: listPhaseFiles('PBXCopyFilesBuildPhase'),
    dependencyNames: resolveReferences(target.dependencies).map(
      dependency => objectsById[dependency.target].name,
    ),
  };
};
