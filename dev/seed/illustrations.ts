import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { icons as emojiSet } from '@iconify-json/fluent-emoji';
import sharp, { type OverlayOptions } from 'sharp';

import { CATEGORY_COLORS } from '@/constants/theme';
import { getSmallPhotoUrl } from '@/domain/media/photoUrl';
import type { Category } from '@/domain/stores/category';

const PUBLIC_DIRECTORY = path.join(__dirname, '../public');
const MEDIA_PATH = '/seed-media';
const EMOJI_SIZE = 440;
const SMALL_PHOTO_SIZE = 420;

/** An emoji's name in the Fluent set, and its centre and size on the canvas in pixels. */
interface Layer {
  emoji: string;
  x: number;
  y: number;
  size: number;
}

interface Composition {
  width: number;
  height: number;
  layers: Layer[];
}

const emojiRenders = new Map<string, Promise<Buffer>>();
const photoRenders = new Map<string, Promise<void>>();

/** Returns the Fluent emoji with the name `emoji` as a transparent PNG. */
export function renderEmoji(emoji: string): Promise<Buffer> {
  const body = emojiSet.icons[emoji]?.body;
  if (body === undefined) throw new Error(`emoji must be a Fluent emoji name; received ${emoji}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${EMOJI_SIZE}" height="${EMOJI_SIZE}" viewBox="0 0 32 32">${body}</svg>`;
  const render =
    emojiRenders.get(emoji) ?? sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
  emojiRenders.set(emoji, render);
  return render;
}

async function renderLayer({ emoji, x, y, size }: Layer): Promise<OverlayOptions> {
  const input = await sharp(await renderEmoji(emoji))
    .resize(size)
    .raw()
    .toBuffer();
  const raw = { width: size, height: size, channels: 4 } as const;
  return { input, raw, left: Math.round(x - size / 2), top: Math.round(y - size / 2) };
}

async function writeImage(url: string, tint: Category, composition: Composition): Promise<void> {
  const outputPath = path.join(PUBLIC_DIRECTORY, url);
  if (existsSync(outputPath)) return;
  const { width, height, layers } = composition;
  const background = CATEGORY_COLORS[tint].tint;
  const image = await sharp({ create: { width, height, channels: 3, background } })
    .composite(await Promise.all(layers.map(renderLayer)))
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer();
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, image);
}

function composeSquare(emoji: string, size: number): Composition {
  const layer = { emoji, x: size / 2, y: size / 2, size: Math.round(size * 0.6) };
  return { width: size, height: size, layers: [layer] };
}

/** The file name describes the content, so a file from an earlier run is reused. */
async function createPhoto(
  emojis: [string, ...string[]],
  tint: Category,
  composition: Composition,
): Promise<string> {
  const url = `${MEDIA_PATH}/${[tint, ...emojis].join('_')}.jpg`;
  async function writeVersions(): Promise<void> {
    await writeImage(url, tint, composition);
    await writeImage(getSmallPhotoUrl(url), tint, composeSquare(emojis[0], SMALL_PHOTO_SIZE));
  }
  const render = photoRenders.get(url) ?? writeVersions();
  photoRenders.set(url, render);
  await render;
  return url;
}

/** Draws one emoji on the tint of a category, and returns the photo's stored URL. */
export function createIllustration(emoji: string, tint: Category): Promise<string> {
  return createPhoto([emoji], tint, composeSquare(emoji, 800));
}

/** Draws a wide cover with the first emoji in the middle, and returns its stored URL. */
export function createCover(emojis: [string, string, string], tint: Category): Promise<string> {
  const [center, left, right] = emojis;
  const layers = [
    { emoji: left, x: 235, y: 490, size: 230 },
    { emoji: right, x: 935, y: 490, size: 230 },
    { emoji: center, x: 585, y: 440, size: 390 },
  ];
  return createPhoto(emojis, tint, { width: 1170, height: 750, layers });
}
