import { snacks } from '../categories/snacks';
import { palette } from '../palette';
import {
  addOutline,
  applyOpacity,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRoundedPath,
  rotateShapes,
  transformShapes,
} from '../shapes';
import {
  alternateBackdrop,
  backdrop,
  barcode,
  camera,
  drawBadge,
  drawProduct,
  groundShadow,
  happyFace,
  heart,
  phone,
} from './parts';

// Coordinates are in a 200 × 200 view box.

const octagon = 'M-8-19H8l11 11V8L8 19H-8L-19 8V-8z';
const seal = [
  transformShapes(0, 0, 1.16, 0, [addOutline(drawPath(palette.white, octagon), 1)]),
  drawPath(palette.black, octagon),
  drawLine(palette.white, 3, 'M-10-6h20M-7 1H7'),
  drawLine(palette.white, 1.5, 'M-4 10h8'),
];

export const onboardingScenes = {
  scan: [
    ...backdrop,
    groundShadow,
    drawProduct(58, 116, 2.35, -10, snacks.chips),
    transformShapes(124, 98, 1.04, 8, [
      ...phone,
      drawRect(palette.white, -21, -24, 42, 32, 4),
      transformShapes(0, -8, 0.82, 0, barcode),
      drawLine(
        palette.mint,
        3,
        'M-27-20v-4q0-6 6-6h5M16-30h5q6 0 6 6v4M27 4v4q0 6-6 6h-5M-16 14h-5q-6 0-6-6V4',
      ),
      applyOpacity(0.3, drawLine(palette.pink, 7, 'M-42-8h84')),
      drawLine(palette.pink, 2.5, 'M-43-8h86'),
      drawRect(palette.white, -27, 30, 54, 24, 8),
      drawLine(palette.mintDark, 3, 'M-19 46a6 6 0 1 1 9 0'),
      drawLine(palette.lilac, 3, 'M-2 38h21M-2 46h13'),
    ]),
    transformShapes(167, 62, 0.75, 8, drawBadge(palette.mint, 'check')),
  ],
  score: [
    ...alternateBackdrop,
    transformShapes(96, 88, 1, 0, [
      addOutline(drawCircle(palette.white, 0, 0, 60), 2),
      drawLine(palette.red, 11, 'M-31 31A44 44 0 0 1-42-13'),
      drawLine(palette.orange, 11, 'M-36-25A44 44 0 0 1-7-43.5'),
      drawLine(palette.lime, 11, 'M7-43.5A44 44 0 0 1 36-25'),
      drawLine(palette.mint, 11, 'M42-13A44 44 0 0 1 31 31'),
      rotateShapes(-62, 0, 0, [drawRoundedPath(palette.violet, 2, 'M0-5 30 0 0 5z')]),
      drawCircle(palette.violet, 0, 0, 10),
      drawCircle(palette.white, 0, 0, 4),
    ]),
    transformShapes(154, 130, 0.95, 12, seal),
    transformShapes(118, 154, 1.15, -8, seal),
    drawProduct(52, 148, 1.15, -10, snacks.cookie),
  ],
  privacy: [
    ...backdrop,
    groundShadow,
    transformShapes(80, 100, 1, -9, [
      ...phone,
      drawCircle(palette.rose, -4, -28, 9),
      drawPath(palette.rose, 'M-20 0q0-16 16-16T12 0z'),
      drawLine(palette.lilac, 4, 'M-22 14h30M-22 26h20M-22 38h26'),
    ]),
    transformShapes(126, 118, 1, 6, [
      drawRoundedPath(palette.mint, 4, 'M0-44q16 11 36 12V0Q36 32 0 46-36 32-36 0v-32q20-1 36-12z'),
      drawPath(palette.mintDark, 'M0-48q18 12 37 12 3 0 3 4V0Q40 35 0 50z'),
      drawLine(palette.white, 5, 'M-10-4v-8a10 10 0 0 1 20 0v8'),
      drawRect(palette.white, -18, -6, 36, 28, 7),
      drawCircle(palette.ink, 0, 5, 4),
      drawLine(palette.ink, 3.5, 'M0 6v7'),
    ]),
  ],
  disclaimer: [
    ...alternateBackdrop,
    drawPath(palette.cocoa, 'M55 84c0-46 62-46 62 0l3 30q-34 14-68 0z'),
    addOutline(drawPath(palette.white, 'M38 166c0-32 16-46 48-46s48 14 48 46q0 6-6 6H44q-6 0-6-6z'), 2),
    drawPath(palette.mint, 'M70 120h32l-16 36z'),
    drawPath(palette.caramel, 'M78 104h16v18l-8 10-8-10z'),
    drawEllipse(palette.crust, 86, 88, 24, 26),
    drawPath(palette.cocoa, 'M60 86c-2-36 52-38 52 0Q98 82 92 70 80 84 60 86z'),
    transformShapes(86, 94, 0.8, 0, happyFace),
    drawLine(palette.violet, 3.2, 'M68 123q-8 10-7 21M55 160v-8a6 7 0 0 1 13 0v8M104 123q9 10 8 24'),
    addOutline(drawCircle(palette.mist, 112, 152, 5.5), 3, palette.violet),
    transformShapes(150, 76, 1, 6, [
      drawRoundedPath(palette.yellow, 2, 'M-16 16l-8 16 22-12z'),
      drawRect(palette.yellow, -27, -24, 54, 46, 16),
      transformShapes(0, -1, 0.75, 0, heart),
    ]),
  ],
  camera: [
    ...backdrop,
    groundShadow,
    transformShapes(98, 106, 1.05, -7, camera),
    transformShapes(152, 142, 1, 0, drawBadge(palette.mint, 'check')),
    drawLine(palette.yellow, 4, 'M96 38V28M115 39l5-9M77 42l-6-8'),
  ],
};
