import {readFileSync, statSync} from 'node:fs';
import {SourceMap} from 'node:module';
import path from 'node:path';

import {ROOT_DIRECTORY} from '../scripts/paths.mjs';
import {runReactNativeScript, runTool} from './runTool.mjs';

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// The compiler that React Native installs for its own release builds.
const HERMESC_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc');

function getRelativePath(sourcePath) {
  return path
    .relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, sourcePath))
    .replace(/\\/g, '/');
}

/** Attributes each line of the bundle to the source file that its start maps to. */
function measureSourceSizes(code, sourceMapPayload) {
  const sourceMap = new SourceMap(sourceMapPayload);
  const sizesBytes = new Map(sourceMapPayload.sources.map(source => [source, 0]));
  code.split('\n').forEach((line, lineIndex) => {
    const {originalSource} = sourceMap.findEntry(lineIndex, line.length);
    if (originalSource !== undefined) {
      sizesBytes.set(originalSource, sizesBytes.get(originalSource) + Buffer.byteLength(line) + 1);
    }
  });
  return [...sizesBytes].map(([source, sizeBytes]) => ({path: getRelativePath(source), sizeBytes}));
}

/**
 * Bundles index.js with the options of a release build and compiles it to Hermes bytecode.
 *
 * @returns {Promise<{codeBytes: number, bytecodeBytes: number,
 *   sources: {path: string, sizeBytes: number}[]}>}
 */
export async function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runReactNativeScript('cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(outputDirectory, `${platform}-assets`)}`,
  ]);
  // -output-source-map moves the debug information out of the bytecode, as in a release build.
  const hermescOptions = ['-O', '-w', '-emit-binary', '-output-source-map'];
  const hermescPath = path.join(HERMESC_DIRECTORY, HERMESC_PATHS[process.platform]);
  await runTool(hermescPath, [...hermescOptions, '-out', bytecodePath, bundlePath]);

  const sourceMapPayload = JSON.parse(readFileSync(sourceMapPath));
  return {
    codeBytes: statSync(bundlePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
    sources: measureSourceSizes(readFileSync(bundlePath, 'utf8'), sourceMapPayload),
  };
}
