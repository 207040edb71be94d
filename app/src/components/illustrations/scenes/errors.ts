import { freshFoods } from '../categories/freshFoods';
import { palette } from '../palette';
import { drawCircle, drawLine, drawPath, drawRect, drawRoundedPath, transformShapes } from '../shapes';
import {
  alternateBackdrop,
  backdrop,
  barcode,
  camera,
  cloud,
  drawBadge,
  drawCard,
  drawProduct,
  groundShadow,
  sadFace,
} from './parts';

// Coordinates are in a 200 × 200 view box.

export const errorScenes = {
  cameraDenied: [
    ...alternateBackdrop,
    groundShadow,
    transformShapes(96, 110, 1.05, 6, camera),
    transformShapes(146, 144, 1, -6, [
      drawLine(palette.lilac, 6, 'M-12-8v-10a12 12 0 0 1 24 0v10'),
      drawRect(palette.orange, -22, -10, 44, 36, 9),
      drawCircle(palette.ink, 0, 5, 4.5),
      drawLine(palette.ink, 4, 'M0 6v9'),
    ]),
  ],
  notFound: [
    ...backdrop,
    groundShadow,
    drawRoundedPath(palette.caramel, 2, 'M52 98l14-14h68l14 14z'),
    transformShapes(100, 58, 1.35, 10, drawBadge(palette.yellow, 'question')),
    drawRect(palette.crust, 50, 96, 100, 72, 7),
    drawRoundedPath(palette.wheat, 3, 'M52 97H92l-8 16H36zM148 97h-40l8 16h48z'),
    drawRect(palette.white, 76, 126, 48, 32, 5),
    transformShapes(100, 142, 0.9, 0, barcode),
    drawLine(palette.pink, 3.5, 'M62 70l-8-8M140 72l9-7'),
  ],
  offline: [
    ...alternateBackdrop,
    transformShapes(98, 82, 1.1, 0, [...cloud, transformShapes(0, 2, 1.1, 0, sadFace)]),
    transformShapes(128, 140, 1, 0, [
      drawCircle(palette.violet, 0, 0, 30),
      drawLine(palette.white, 4.5, 'M-17-5q17-16 34 0M-9 4q9-8 18 0'),
      drawCircle(palette.white, 0, 13, 3.5),
      drawLine(palette.violet, 10, 'M-16-17 16 17'),
      drawLine(palette.yellow, 4.5, 'M-16-17 16 17'),
    ]),
    drawLine(palette.blue, 4.5, 'M60 132l-3 9M80 134l-3 9M67 152l-3 9'),
  ],
  error: [
    ...backdrop,
    groundShadow,
    transformShapes(92, 104, 1, -6, [
      drawRoundedPath(palette.orangeDark, 12, 'M0-46 50 46H-50z'),
      drawRoundedPath(palette.orange, 12, 'M0-50 50 40H-50z'),
      drawLine(palette.ink, 7, 'M0-32v18M0-1v.1'),
      transformShapes(0, 24, 1.1, 0, sadFace),
    ]),
    transformShapes(154, 76, 1, 0, [
      drawCircle(palette.violet, 0, 0, 21),
      drawLine(palette.white, 4, 'M9 5A10 10 0 1 1 8-6M10-12v8H2'),
    ]),
  ],
  storeCode: [
    ...alternateBackdrop,
    groundShadow,
    drawProduct(68, 70, 1.15, -8, freshFoods.fruit),
    drawProduct(106, 70, 1.2, 24, freshFoods.vegetable),
    drawRect(palette.violetDark, 76, 98, 20, 16, 2),
    drawPath(palette.lilac, 'M34 88h104q-4 15-20 15H54q-16 0-20-15z'),
    drawRoundedPath(palette.violet, 8, 'M54 119h64l7 41H47z'),
    drawCircle(palette.white, 82, 139, 20),
    drawLine(palette.lilac, 2.5, 'M68 139h2M82 125v2M94 139h2M72 129l1.5 1.5'),
    drawLine(palette.pink, 3.5, 'M82 140l8-10'),
    drawCircle(palette.ink, 82, 140, 3.5),
    transformShapes(146, 136, 1, 10, [
      drawCard(58, 58, 7),
      drawLine(palette.violet, 4, 'M-19-17H0'),
      drawLine(palette.pink, 4, 'M10-17h9'),
      transformShapes(0, 7, 1, 0, barcode),
    ]),
  ],
};
