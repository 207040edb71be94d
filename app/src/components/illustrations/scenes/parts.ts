import { palette } from '../palette';
import {
  addOutline,
  applyOpacity,
  drawCircle,
  drawDots,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRoundedPath,
  rotateShapes,
  transformShapes,
  type Shape,
} from '../shapes';

// Parts shared by scenes. Except for the backdrops, each is centered on the origin for `transformShapes`.

const backdropBlob = applyOpacity(
  0.18,
  drawPath(palette.violet, 'M112 15c40 0 64 24 72 62s6 80-40 100-104 8-124-30S16 76 42 48s42-33 70-33z'),
);
const sparkle = 'M0-8Q1.5-1.5 8 0 1.5 1.5 0 8-1.5 1.5-8 0-1.5-1.5 0-8z';

export function drawSparkle(color: string, x: number, y: number, scale: number) {
  return transformShapes(x, y, scale, 0, [drawRoundedPath(color, 0.6, sparkle)]);
}

export const backdrop = [
  backdropBlob,
  drawSparkle(palette.yellow, 21, 36, 1.1),
  drawSparkle(palette.mint, 181, 30, 0.8),
  drawSparkle(palette.pink, 184, 174, 0.8),
  drawCircle(palette.lime, 16, 166, 3),
  drawCircle(palette.orange, 40, 17, 2.2),
];

export const alternateBackdrop = [
  rotateShapes(110, 100, 100, [backdropBlob]),
  drawSparkle(palette.pink, 20, 36, 0.8),
  drawSparkle(palette.yellow, 177, 28, 1.1),
  drawSparkle(palette.mint, 18, 166, 0.9),
  drawCircle(palette.orange, 189, 150, 2.8),
  drawCircle(palette.lime, 152, 17, 2.2),
];

export const groundShadow = applyOpacity(0.22, drawEllipse(palette.violetDark, 100, 170, 54, 6));

/** Positions a 48 × 48 category drawing by its center. */
export function drawProduct(x: number, y: number, scale: number, degrees: number, product: Shape[]) {
  return transformShapes(x, y, scale, degrees, [transformShapes(-24, -24, 1, 0, product)]);
}

export function drawCard(width: number, height: number, radius: number) {
  return addOutline(drawRect(palette.white, -width / 2, -height / 2, width, height, radius), 2);
}

const badgeGlyphs = {
  check: 'M-8 1l5.5 5.5L8-6',
  cross: 'M-6-6 6 6M6-6-6 6',
  plus: 'M-8 0H8M0-8V8',
  question: 'M-5.5-5c0-7 11-7 11 0C5.5-1 0-1.5 0 3M0 10v.1',
  upload: 'M0 9V-8M-7-2l7-7 7 7',
};

export function drawBadge(color: string, glyph: keyof typeof badgeGlyphs) {
  return [drawCircle(color, 0, 0, 19), drawLine(palette.ink, 4, badgeGlyphs[glyph])];
}

export const barcode = [
  drawPath(
    palette.ink,
    'M-20-12h3v24h-3zM-15-12h1.5v24H-15zM-11-12h4.5v24H-11zM-4-12h1.5v24H-4zM0-12h3v24H0zM5-12h1.5v24H5zM9-12h4.5v24H9zM17-12h3v24h-3z',
  ),
];

export const phone = [
  drawRect(palette.violet, -38, -66, 76, 132, 16),
  drawRect(palette.ink, -33, -61, 66, 122, 12),
  drawRect(palette.violet, -10, -56, 20, 5, 2.5),
];

export const camera = [
  drawRect(palette.yellow, -46, -44, 18, 12, 4),
  drawRoundedPath(palette.violetDark, 5, 'M-12-45h24l8 14h-40z'),
  drawRect(palette.violetDark, -58, -32, 116, 78, 17),
  drawRect(palette.violet, -58, -36, 116, 76, 17),
  drawCircle(palette.mist, 0, 3, 30),
  drawCircle(palette.ink, 0, 3, 23),
  drawCircle(palette.blueDark, 0, 3, 14),
  drawCircle(palette.white, -6, -3, 5),
  drawCircle(palette.sky, 6, 10, 2.5),
  drawCircle(palette.pink, 42, -19, 5.5),
  drawLine(palette.lilac, 3.5, 'M-46-20h8'),
];

export const magnifier = [
  drawLine(palette.lilac, 8, 'M24 24l12 12'),
  drawLine(palette.pink, 14, 'M36 36l20 20'),
  drawCircle(palette.violet, 0, 0, 38),
  drawCircle(palette.mist, 0, 0, 30),
  drawLine(palette.white, 3.5, 'M-23-7q3-12 15-16'),
];

export const heart = [
  drawPath(palette.pink, 'M0 20C-34-1-20-30 0-13 20-30 34-1 0 20z'),
  drawLine(palette.rose, 2.4, 'M-16-6q1-6 6-6'),
];

export const cloud = [
  addOutline(drawPath(palette.white, 'M-38 32a25 25 0 0 1-4-49.5 36 36 0 0 1 69-8C64-30 72 32 36 32z'), 2.5),
];

export const happyFace = [
  drawDots(palette.ink, 3.2, '-12,-3 12,-3'),
  drawLine(palette.ink, 2.8, 'M-6 5q6 7 12 0'),
  drawDots(palette.rose, 4, '-20,5 20,5'),
];

export const sadFace = [
  drawDots(palette.ink, 3.2, '-12,-3 12,-3'),
  drawLine(palette.ink, 2.8, 'M-6 9q6-6 12 0'),
  drawDots(palette.rose, 4, '-20,5 20,5'),
];

export const nutritionLabel = [
  drawCard(76, 100, 9),
  drawLine(palette.ink, 5, 'M-26-36H8'),
  drawLine(palette.ink, 2.5, 'M-27-25h54'),
  drawLine(palette.lilac, 4, 'M-26-13H0M-26 2H6M-26 17h20M-26 32H2'),
  drawLine(palette.violet, 4, 'M17-13h9M19 2h7M15 17h11M19 32h7'),
];
