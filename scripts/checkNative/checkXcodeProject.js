import fs from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';
import { version } from '../../package.json';
import { PROJECT_DIRECTORY } from './commands';

const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios');

// The parser keeps the quotes of a quoted value.
const stripQuotes = (value = '') => value.replaceAll('"', '');

/** Lists the source files under the group or file `objectId`, relative to ios/. */
function listFilePaths(project, objectId, parentPath = '') {
  const group = project.getPBXGroupByKey(objectId);
  const node = group ?? project.pbxFileReferenceSection()[objectId];
  const nodePath = path.join(parentPath, stripQuotes(node.path));

  // Build products, SDK files and the output of `pod install` are not in the repository.
  if (stripQuotes(node.sourceTree) !== '<group>' || nodePath === 'Pods') {
    return [];
  }
  return group
    ? group.children.flatMap(child =>
        listFilePaths(project, child.value, nodePath),
      )
    : [nodePath];
}

/** Checks the Xcode project's file references and version, and returns error messages. */
export function checkXcodeProject() {
  const project = xcode
    .project(path.join(IOS_DIRECTORY, 'Saykeep.xcodeproj/project.pbxproj'))
    .parseSync();

  const { mainGroup } = project.getFirstProject().firstProject;
  const filePaths = listFilePaths(project, mainGroup);
  console.log(`Xcode file references: ${filePaths.length}`);

  const errors = filePaths
    .filter(filePath => !fs.existsSync(path.join(IOS_DIRECTORY, filePath)))
    .map(filePath => `Xcode project references the missing file ${filePath}`);

  const marketingVersion = project.getBuildProperty(
    'MARKETING_VERSION',
    'Release',
  );
  if (marketingVersion !== version) {
    errors.push(
      `MARKETING_VERSION is ${marketingVersion}; package.json has ${version}`,
    );
  }
  return errors;
}
