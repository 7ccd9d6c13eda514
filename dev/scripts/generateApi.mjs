// Writes the server's OpenAPI file, then the app's types and zod schemas from it, then the map style.
import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createClient} from '@hey-api/openapi-ts';
import typescript from 'typescript';
import {getServerTool, ROOT_DIRECTORY, SERVER_DIRECTORY} from './paths.mjs';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/data/api/generated');

async function generateTypesAndSchemas() {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'kufe-api-'));
  const readGeneratedFile = name => readFileSync(path.join(temporaryDirectory, name), 'utf8');
  try {
    await createClient({
      input: OPENAPI_PATH,
      output: temporaryDirectory,
      logs: {level: 'silent', file: false},
      plugins: [
        '@hey-api/typescript',
        {name: 'zod', dates: {offset: true}, requests: false, responses: false},
      ],
    });
    const schemaSource = typescript.transpile(readGeneratedFile('zod.gen.ts'), {
      module: typescript.ModuleKind.ESNext,
      target: typescript.ScriptTarget.ESNext,
    });
    mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
    writeFileSync(path.join(OUTPUT_DIRECTORY, 'types.d.ts'), readGeneratedFile('types.gen.ts'));
    writeFileSync(path.join(OUTPUT_DIRECTORY, 'schemas.js'), schemaSource);
  } finally {
    rmSync(temporaryDirectory, {recursive: true});
  }
}

execFileSync(getServerTool('kufe-admin'), ['export-openapi', OPENAPI_PATH], {stdio: 'inherit'});
await generateTypesAndSchemas();
execFileSync('npm', ['run', '--silent', 'generate:map-style'], {stdio: 'inherit'});
