import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

import projectConfig from '../../react-native.config.js';
import {ROOT_DIRECTORY} from '../scripts/paths.mjs';
import {runReactNativeScript} from './runTool.mjs';

function listNativePackageNames() {
  const {dependencies} = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package.json')));
  return Object.keys(dependencies).filter(name => {
    const fileNames = readdirSync(path.join(ROOT_DIRECTORY, 'node_modules', name));
    return name !== 'react-native' && fileNames.some(fileName => fileName.endsWith('.podspec'));
  });
}

/** Gradle 9 removed `jcenter()`, so a library that calls it fails the whole Android build. */
function checkGradleFile(name, sourceDirectory) {
  const gradlePath = path.join(sourceDirectory, 'build.gradle');
  if (existsSync(gradlePath) && /^\s*jcenter\(\)/m.test(readFileSync(gradlePath, 'utf8'))) {
    throw new Error(`${name} calls jcenter() in ${gradlePath}. Is its patch applied?`);
  }
}

/** Checks that every dependency with native code is linked, and returns how many there are. */
export async function checkAutolinking() {
  const {stdout, stderr} = await runReactNativeScript('cli.js', ['config']);
  if (stderr.includes('invalid configuration')) {
    throw new Error(stderr);
  }
  const {dependencies} = JSON.parse(stdout);
  const names = listNativePackageNames();

  for (const name of names) {
    for (const platform of ['android', 'ios']) {
      const isExcluded = projectConfig.dependencies[name]?.platforms[platform] === null;
      if (!isExcluded && !dependencies[name]?.platforms[platform]) {
        throw new Error(`${name} is not autolinked on ${platform}.`);
      }
    }
    if (dependencies[name].platforms.android) {
      checkGradleFile(name, dependencies[name].platforms.android.sourceDir);
    }
  }
  return names.length;
}
