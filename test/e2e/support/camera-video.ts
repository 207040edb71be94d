import { writeFile } from 'node:fs/promises';
import bwipjs from 'bwip-js/node';
import sharp from 'sharp';

const frameWidth = 480;
const frameHeight = 960;
const videoHeader = `YUV4MPEG2 W${frameWidth} H${frameHeight} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
const neutralChroma = 128;

/** Shelves out of focus, so that screenshots show the controls over a realistic image. */
const backgroundSvg = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${frameWidth}" height="${frameHeight}">
    <filter id="blur"><feGaussianBlur stdDeviation="16"/></filter>
    <pattern id="shelf" width="330" height="320" patternUnits="userSpaceOnUse">
      <rect x="10" y="70" width="90" height="220" rx="12" fill="#999"/>
      <rect x="115" y="120" width="110" height="170" rx="12" fill="#666"/>
      <rect x="240" y="45" width="75" height="245" rx="30" fill="#bbb"/>
      <rect y="290" width="330" height="24" fill="#888"/>
    </pattern>
    <rect width="100%" height="100%" fill="#333"/>
    <rect width="100%" height="100%" fill="url(#shelf)" filter="url(#blur)"/>
  </svg>`;

function renderBarcode(barcode: string): Promise<Buffer> {
  return bwipjs.toBuffer({
    bcid: barcode.length === 8 ? 'ean8' : 'ean13',
    text: barcode,
    scale: 3,
    height: 18,
    padding: 14,
    includetext: true,
    backgroundcolor: 'ffffff',
  });
}

/** Returns a grayscale Y4M video of one frame, which Chromium repeats. */
async function renderVideo(barcode: string | null): Promise<Buffer> {
  const overlays = barcode === null ? [] : [{ input: await renderBarcode(barcode) }];
  const lumaPlane = await sharp(Buffer.from(backgroundSvg))
    .composite(overlays)
    .extractChannel('green')
    .raw()
    .toBuffer();
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, neutralChroma);
  return Buffer.concat([Buffer.from(videoHeader), lumaPlane, chromaPlanes]);
}

/** Creates the video that Chromium plays as the camera. It shows no barcode. */
export async function createCameraVideo(videoPath: string): Promise<void> {
  await writeFile(videoPath, await renderVideo(null));
}

/** Chromium rereads the open file for every frame, so overwriting it without truncation changes a live camera. */
export async function updateCameraVideo(videoPath: string, barcode: string | null): Promise<void> {
  await writeFile(videoPath, await renderVideo(barcode), { flag: 'r+' });
}
