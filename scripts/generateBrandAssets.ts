// Writes the icon, splash and sign-in images in assets/. Run it after changing the artwork.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { icons as emojiSet } from '@iconify-json/fluent-emoji';
import sharp from 'sharp';

import { THEME_COLORS } from '@/constants/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const { accent, background } = THEME_COLORS.light;

const SHOWCASE_EMOJI = {
  shoes: 'running-shoe',
  bakery: 'croissant',
  plants: 'potted-plant',
  headphones: 'headphone',
} as const;

/** A map pin under a shop's awning, centred on a 1024 canvas. */
function drawMark(scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="${background}">
    <path d="M304 208h416q26 0 36 24l56 140a75 75 0 0 1-150 0 75 75 0 0 1-150 0 75 75 0 0 1-150 0 75 75 0 0 1-150 0l56-140q10-24 36-24z"/>
    <path fill-rule="evenodd" d="M290 484q42 0 72-30 32 30 75 30t75-30q32 30 75 30t75-30q30 30 72 30c0 150-130 268-200 332q-22 20-44 0c-70-64-200-182-200-332zM512 530a64 64 0 1 0 0 128 64 64 0 0 0 0-128z"/>
  </g>`;
}

async function writeImage(
  name: string,
  size: number,
  viewSize: number,
  body: string,
): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${viewSize} ${viewSize}">${body}</svg>`;
  const outputPath = path.join(OUTPUT_DIRECTORY, name);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(outputPath);
}

async function generateBrandAssets(): Promise<void> {
  const square = `<rect width="1024" height="1024" fill="${accent}"/>`;
  const circle = `<circle cx="512" cy="512" r="512" fill="${accent}"/>`;
  await writeImage('icon.png', 1024, 1024, square + drawMark(1));
  await writeImage('adaptive-icon.png', 1024, 1024, drawMark(0.68));
  await writeImage('splash-icon.png', 512, 1024, circle + drawMark(0.88));
  for (const [name, emojiName] of Object.entries(SHOWCASE_EMOJI)) {
    await writeImage(`showcase/${name}.png`, 320, 32, emojiSet.icons[emojiName]?.body ?? '');
  }
}

void generateBrandAssets();
