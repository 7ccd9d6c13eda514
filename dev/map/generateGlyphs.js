import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {FONTS} from '../../src/map/expressions';
import {MAP_ASSETS_DIRECTORY} from './createServerStyle';
import {formatGlyphRange, GLYPH_RANGE_STARTS} from './listPackResourceUrls';

// fontnik ships large binaries and is needed only when the font changes, so npx fetches it.
const BUILD_GLYPHS_ARGUMENTS = ['--yes', '--package', 'fontnik@0.7.7', 'build-glyphs'];

for (const [fontName] of Object.values(FONTS)) {
  const fontPath = `src/assets/fonts/${fontName.replace(' ', '-')}.ttf`;
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'kufe-glyphs-'));
  const outputDirectory = join(MAP_ASSETS_DIRECTORY, 'glyphs', fontName);
  execFileSync('npx', [...BUILD_GLYPHS_ARGUMENTS, fontPath, temporaryDirectory], {
    stdio: 'inherit',
  });
  mkdirSync(outputDirectory, {recursive: true});
  for (const start of GLYPH_RANGE_STARTS) {
    const fileName = `${formatGlyphRange(start)}.pbf`;
    copyFileSync(join(temporaryDirectory, fileName), join(outputDirectory, fileName));
  }
  rmSync(temporaryDirectory, {recursive: true});
}
