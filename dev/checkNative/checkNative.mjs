// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import {mkdirSync, readdirSync, rmSync} from 'node:fs';
import path from 'node:path';

import {DATA_DIRECTORY, ROOT_DIRECTORY} from '../scripts/paths.mjs';
import {buildReleaseBundle} from './buildReleaseBundle.mjs';
import {checkAutolinking} from './checkAutolinking.mjs';
import {runReactNativeScript} from './runTool.mjs';

const OUTPUT_DIRECTORY = path.join(DATA_DIRECTORY, 'native');
const LISTED_PART_COUNT = 12;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|benchmarks)\/|^src\/.*\.test\.jsx?$|^node_modules\/(react-native-web|react-dom|maplibre-gl|sql\.js)\//;

async function runCodegen(platform) {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  const args = ['-p', ROOT_DIRECTORY, '-t', platform, '-o', outputDirectory];
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', args);
  const entries = readdirSync(outputDirectory, {recursive: true, withFileTypes: true});
  return entries.filter(entry => entry.isFile()).length;
}

function checkSources(platform, sources) {
  const developmentSource = sources.find(source => DEVELOPMENT_SOURCE_PATTERN.test(source.path));
  if (developmentSource) {
    throw new Error(`The ${platform} release bundle contains ${developmentSource.path}.`);
  }
}

function formatMegabytes(sizeBytes) {
  return `${(sizeBytes / 1e6).toFixed(2)} MB`;
}

/** Prints the sizes by npm package, with src/ as one part. */
function printLargestParts(sources) {
  const sizesBytes = new Map();
  for (const source of sources) {
    const packageName = source.path.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1];
    const partName = packageName ?? source.path.split('/')[0];
    sizesBytes.set(partName, (sizesBytes.get(partName) ?? 0) + source.sizeBytes);
  }
  const parts = [...sizesBytes].sort(([, firstBytes], [, secondBytes]) => secondBytes - firstBytes);
  for (const [partName, sizeBytes] of parts.slice(0, LISTED_PART_COUNT)) {
    console.log(`  ${formatMegabytes(sizeBytes)}  ${partName}`);
  }
}

async function checkPlatform(platform) {
  console.log(`\n${platform}: codegen wrote ${await runCodegen(platform)} files.`);
  const {codeBytes, bytecodeBytes, sources} = await buildReleaseBundle(platform, OUTPUT_DIRECTORY);
  checkSources(platform, sources);
  console.log(
    `${platform}: ${sources.length} modules, ${formatMegabytes(codeBytes)} of JavaScript, ` +
      `${formatMegabytes(bytecodeBytes)} of Hermes bytecode. The largest parts of the JavaScript:`,
  );
  printLargestParts(sources);
}

try {
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  console.log(`Autolinking found all ${await checkAutolinking()} native libraries.`);
  await checkPlatform('android');
  await checkPlatform('ios');
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
