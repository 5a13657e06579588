const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

const CORE = 'modules/shared-store/ios/Core';
const REMINDERS = 'modules/shared-store/ios/Reminders';
const COMMON_VIEWS = 'targets/common';

/** The app compiles its own copy for `AnswerIntent`; the copy in the pod is internal to the pod. */
const DIRECTORIES_BY_TARGET = {
  Vowfire: [CORE, REMINDERS],
  VowfireWidget: [CORE, REMINDERS, COMMON_VIEWS],
  VowfireWatch: [CORE, COMMON_VIEWS],
  VowfireComplication: [CORE, COMMON_VIEWS],
};

/** @type {(projectRoot: string, directory: string) => string[]} */
const listSwiftFiles = (projectRoot, directory) =>
  fs
    .readdirSync(path.join(projectRoot, directory))
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => path.posix.join('..', directory, fileName));

/**
 * Compiles each shared directory into the targets that use it. The `targets/_shared` directory of
 * apple-targets cannot do that: it has one file list for all targets, and a pod cannot include it.
 * This is a finalized mod, because the targets exist only after that plugin's own mod has run.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSharedSwiftSources = (config) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
      for (const [targetName, directories] of Object.entries(DIRECTORIES_BY_TARGET)) {
        const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, targetName);
        const groupName = `SharedSources/${targetName}`;
        IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
        for (const filepath of directories.flatMap((name) => listSwiftFiles(projectRoot, name))) {
          IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
            filepath,
            groupName,
            project,
            targetUuid,
          });
        }
      }
      fs.writeFileSync(project.filepath, project.writeSync());
      return modConfig;
    },
  ]);

module.exports = withSharedSwiftSources;
