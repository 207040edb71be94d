// Regenerates the files in app/assets. Run from the repository root: npx tsx dev/assets/generate-assets.ts
import { writeFile } from 'node:fs/promises';

import { brandGeometry } from '@pilas/app/src/components/illustrations/brandGeometry';
import { palette } from '@pilas/app/src/components/illustrations/palette';
import sharp from 'sharp';

import { synthesizeBeep } from './synthesize-beep.ts';

const outputDirectory = 'app/assets';
const imageSize = 1024;
const iconBackground = '#2f2350';
// Android's safe zone is a circle with 66/108 of the image's width; the octagon's corners must fit in it.
const adaptiveScale = 0.52;

const brandColors = { fill: palette.night, octagon: palette.pink, bolt: palette.yellow };
const monochromeColors = { fill: 'none', octagon: palette.white, bolt: palette.white };

/** Renders the mark centered on a transparent square; `scale` is its share of the image's width. */
function renderMark(scale: number, colors: Record<keyof typeof brandColors, string>) {
  const { viewBoxSize, octagonPath, octagonStrokeWidth, boltPath, boltStrokeWidth } = brandGeometry;
  const extent = viewBoxSize / scale;
  const origin = (viewBoxSize - extent) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${imageSize}" height="${imageSize}"
    viewBox="${origin} ${origin} ${extent} ${extent}" stroke-linejoin="round">
    <path d="${octagonPath}" fill="${colors.fill}" stroke="${colors.octagon}" stroke-width="${octagonStrokeWidth}"/>
    <path d="${boltPath}" fill="${colors.bolt}" stroke="${colors.bolt}" stroke-width="${boltStrokeWidth}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

async function generateAssets() {
  await renderMark(0.74, brandColors)
    .flatten({ background: iconBackground })
    .toFile(`${outputDirectory}/icon.png`);
  await renderMark(adaptiveScale, brandColors).toFile(`${outputDirectory}/adaptive-icon.png`);
  await renderMark(adaptiveScale, monochromeColors).toFile(`${outputDirectory}/adaptive-icon-monochrome.png`);
  // Android clips the splash icon to a circle, so it needs a margin too.
  await renderMark(0.9, brandColors).toFile(`${outputDirectory}/splash-icon.png`);
  await writeFile(`${outputDirectory}/beep.wav`, synthesizeBeep());
}

generateAssets().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
