import {writeFileSync} from 'node:fs';

import {Resvg} from '@resvg/resvg-js';

const SUFFIXES_BY_SCALE = {1: '', 2: '@2x', 3: '@3x'};
const WHITE_STROKE = 'fill="none" stroke="white" stroke-linecap="round" stroke-linejoin="round"';
const WHITE_FILL = 'fill="white"';
// The outline makes one image legible on the day map and on the night map.
const OUTLINE = 'stroke="white" stroke-width="2" stroke-linejoin="round" paint-order="stroke"';

// Each icon's size in points, and its shapes around the origin.
const ICONS = {
  arrow: [
    26,
    `<path d="M9 0-8 8.5-3.8 0-8-8.5Z" fill="#FF542E" stroke="white" stroke-width="3.6" stroke-linejoin="round" paint-order="stroke"/>`,
  ],
  clearance: [20, ''],
  cone: [
    160,
    `<radialGradient id="fade" cx="0" cy="0" r="80" gradientUnits="userSpaceOnUse">
      <stop offset="0.1" stop-color="#3D6BF5" stop-opacity="0.8"/>
      <stop offset="1" stop-color="#3D6BF5" stop-opacity="0"/>
    </radialGradient>
    <path d="M-7 0-40-69.3A80 80 0 0 1 40-69.3L7 0Z" fill="url(#fade)"/>`,
  ],
  finish: [
    26,
    `<path d="M-5.4-5.4h3.6v3.6h-3.6zM1.8-5.4h3.6v3.6H1.8zM-1.8-1.8h3.6v3.6h-3.6zM-5.4 1.8h3.6v3.6h-3.6zM1.8 1.8h3.6v3.6H1.8z" ${WHITE_FILL}/>`,
  ],
  hut: [16, `<path d="M0-6 6.5 0H4.5V5H1.3V1.5H-1.3V5H-4.5V0H-6.5Z" fill="#A5672F" ${OUTLINE}/>`],
  inn: [12, `<circle r="3.2" fill="#A5672F" ${OUTLINE}/>`],
  peak: [14, `<path d="M0-4.6 5 4H-5Z" fill="#465064" ${OUTLINE}/>`],
  start: [26, `<path d="M-2.6-4.2 4.4 0-2.6 4.2Z" ${WHITE_FILL} ${OUTLINE}/>`],
  top: [26, `<path d="M-7 4.2-1.6-5.6 1.6 0 3.2-2.2 7 4.2Z" ${WHITE_FILL}/>`],
  trailhead: [
    26,
    `<path d="M-2.8 5V-5H1A3.1 3.1 0 0 1 1 1.2H-2.8" ${WHITE_STROKE} stroke-width="2.2"/>`,
  ],
};

for (const [name, [size, shapes]] of Object.entries(ICONS)) {
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`;
  for (const [scale, suffix] of Object.entries(SUFFIXES_BY_SCALE)) {
    const image = new Resvg(svg, {fitTo: {mode: 'width', value: size * scale}}).render();
    writeFileSync(`src/map/icons/${name}${suffix}.png`, image.asPng());
  }
}
