// Fails if `npm run generate:api` changes a file. The regenerated files stay, ready to commit.
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.json',
  'server/kufe_server/map_assets/style.json',
  'src/data/api/generated/schemas.js',
  'src/data/api/generated/types.d.ts',
];

const readContent = path => (existsSync(path) ? readFileSync(path, 'utf8') : null);

const previousContents = GENERATED_PATHS.map(readContent);
execFileSync('npm', ['run', '--silent', 'generate:api'], {stdio: 'inherit'});
const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => readContent(path) !== previousContents[index],
);

if (outdatedPaths.length > 0) {
  console.error(`These files were out of date and are regenerated: ${outdatedPaths.join(', ')}`);
  process.exitCode = 1;
}
