import { execFile } from 'node:child_process';
import { cp, mkdtemp, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { IOSConfig } from 'expo/config-plugins';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

const runExpoBinary = async (projectRoot, binaryName, parameters) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.resolve('node_modules/expo/bin', binaryName), ...parameters],
    {
      cwd: projectRoot,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  return stdout;
};

/** Returns a temporary directory with a copy of the project, because prebuild writes into it. */
export const copyProject = async () => {
  const projectRoot = await mkdtemp(path.join(tmpdir(), 'vowfire-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    await cp(name, path.join(projectRoot, name), { recursive: true });
  }
  await symlink(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'), 'junction');
  return projectRoot;
};

export const runPrebuild = (projectRoot) =>
  runExpoBinary(projectRoot, 'cli', ['prebuild', '--no-install']);

export const resolveAutolinkedModules = async (projectRoot, platform) =>
  JSON.parse(
    await runExpoBinary(projectRoot, 'autolinking', ['resolve', '--platform', platform, '--json']),
  ).modules;

const unquote = (value) => String(value).replace(/^"|"$/g, '');

/** Returns the release settings, source paths and embedded products of each Xcode target by name. */
export const readXcodeTargets = (projectRoot) => {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const objectsById = Object.assign({}, ...Object.values(project.hash.project.objects));
  const resolveObjects = (references) => references.map(({ value }) => objectsById[value]);

  const listPhasePaths = (target, phaseType) =>
    resolveObjects(target.buildPhases)
      .filter(({ isa }) => isa === phaseType)
      .flatMap(({ files }) => resolveObjects(files))
      .map(({ fileRef }) => unquote(objectsById[fileRef].path));

  /** An exception for a target that does not own the synchronized group adds the file to it. */
  const listAddedPaths = (targetId) =>
    Object.values(objectsById)
      .filter(({ isa }) => isa === 'PBXFileSystemSynchronizedRootGroup')
      .flatMap((group) =>
        resolveObjects(group.exceptions)
          .filter(({ target }) => target === targetId)
          .flatMap(({ membershipExceptions }) => membershipExceptions)
          .map((name) => `../targets/${unquote(group.path)}/${unquote(name)}`),
      )
      .filter((filePath) => filePath.endsWith('.swift'));

  const readReleaseSettings = (target) => {
    const configurations = resolveObjects(
      objectsById[target.buildConfigurationList].buildConfigurations,
    );
    const { buildSettings } = configurations.find(({ name }) => name === 'Release');
    return Object.fromEntries(
      Object.entries(buildSettings).map(([key, value]) => [key, unquote(value)]),
    );
  };

  return Object.fromEntries(
    IOSConfig.Target.getNativeTargets(project).map(([targetId, target]) => [
      target.name,
      {
        settings: readReleaseSettings(target),
        sourcePaths: [
          ...listPhasePaths(target, 'PBXSourcesBuildPhase'),
          ...listAddedPaths(targetId),
        ],
        embeddedProducts: listPhasePaths(target, 'PBXCopyFilesBuildPhase').sort(),
      },
    ]),
  );
};
