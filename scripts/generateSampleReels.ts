import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';

import { renderEmoji } from '@/dev/seed/illustrations';
import { SAMPLE_REEL_PATH, SAMPLE_REELS, type SampleReel } from '@/dev/seed/sampleReels';
import { getSmallPhotoUrl } from '@/domain/media/photoUrl';

import { resolveProjectPath } from './paths';
import { runScript } from './processes/runScript';

const OUTPUT_DIRECTORY = resolveProjectPath('dev/public', `.${SAMPLE_REEL_PATH}`);
const WIDTH = 540;
const HEIGHT = 960;
const EMOJI_SIZE = 320;
const DURATION_SECONDS = 4;

// Both motions have the clip's length as their period, so that it loops without a jump.
const PHASE = `2*PI*t/${DURATION_SECONDS}`;
const FILTER = [
  `[1]scale=${EMOJI_SIZE}:-1,rotate=0.09*sin(${PHASE}):c=none:ow=iw*1.2:oh=ih*1.2[emoji]`,
  `[0][emoji]overlay=(W-w)/2:(H-h)/2-50+14*sin(2*${PHASE})`,
].join(';');

function renderBackground([centerColor, edgeColor]: SampleReel['colors']): Promise<Buffer> {
  const stops = `<stop stop-color="${centerColor}"/><stop offset="1" stop-color="${edgeColor}"/>`;
  const gradient = `<radialGradient id="g" cy="0.44" r="0.72">${stops}</radialGradient>`;
  const shape = '<rect width="100%" height="100%" fill="url(#g)"/>';
  const svg = `<svg width="${WIDTH}" height="${HEIGHT}">${gradient}${shape}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

function runFfmpeg(ffmpegArguments: string[]): Buffer {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...ffmpegArguments]);
}

async function writeSampleReel({ emoji, colors }: SampleReel): Promise<void> {
  const videoPath = `${OUTPUT_DIRECTORY}/${emoji}.mp4`;
  const thumbnailPath = `${OUTPUT_DIRECTORY}/${emoji}.jpg`;
  const layerPaths = ['background', 'emoji'].map((name) =>
    resolveProjectPath(`.cache/${name}.png`),
  );
  const layers = await Promise.all([renderBackground(colors), renderEmoji(emoji)]);
  layerPaths.forEach((layerPath, index) => writeFileSync(layerPath, layers[index] ?? ''));

  runFfmpeg([
    ...layerPaths.flatMap((layerPath) => ['-loop', '1', '-framerate', '24', '-i', layerPath]),
    ...['-filter_complex', FILTER, '-t', String(DURATION_SECONDS)],
    ...'-c:v libx264 -crf 27 -pix_fmt yuv420p -movflags +faststart'.split(' '),
    videoPath,
  ]);
  const frame = runFfmpeg(['-i', videoPath, ...'-frames:v 1 -c:v png -f image2pipe -'.split(' ')]);
  await sharp(frame).jpeg({ quality: 85 }).toFile(thumbnailPath);
  await sharp(frame)
    .resize(WIDTH / 2)
    .toFile(getSmallPhotoUrl(thumbnailPath));
}

// Needs ffmpeg with libx264 on PATH. The output is committed, so that `npm run dev` does not.
runScript(async () => {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  mkdirSync(resolveProjectPath('.cache'), { recursive: true });
  for (const sample of SAMPLE_REELS) await writeSampleReel(sample);
  return 0;
});
