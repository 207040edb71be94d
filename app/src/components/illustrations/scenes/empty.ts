import { drinks } from '../categories/drinks';
import { freshFoods } from '../categories/freshFoods';
import { snacks } from '../categories/snacks';
import { palette } from '../palette';
import { drawCircle, drawDots, drawLine, drawRect, drawRoundedPath, transformShapes } from '../shapes';
import {
  alternateBackdrop,
  backdrop,
  drawCard,
  drawProduct,
  drawSparkle,
  groundShadow,
  happyFace,
  heart,
  magnifier,
  sadFace,
} from './parts';

// Coordinates are in a 200 × 200 view box.

export const emptyScenes = {
  emptyHistory: [
    ...backdrop,
    groundShadow,
    drawLine(palette.violet, 7, 'M62 100l9-36q3-12 15-12h24q12 0 15 12l9 36'),
    drawRoundedPath(palette.orange, 8, 'M48 104h100l-11 56H59z'),
    drawRect(palette.yellow, 32, 92, 132, 18, 9),
    transformShapes(98, 134, 1.05, 0, happyFace),
    drawLine(palette.orangeDark, 4.5, 'M58 122l5 30M138 122l-5 30'),
    transformShapes(150, 68, 1, 8, [
      drawCircle(palette.mint, 0, 0, 23),
      drawCircle(palette.white, 0, 0, 17),
      drawLine(palette.ink, 3.5, 'M0-10V0l7 5'),
    ]),
  ],
  noResults: [
    ...alternateBackdrop,
    groundShadow,
    transformShapes(76, 94, 1, -9, [
      drawCard(84, 108, 12),
      drawDots(palette.mist, 8, '-23,-32 -23,-4 -23,24'),
      drawLine(palette.mist, 6, 'M-6-32h32M-6-4h32M-6 24h32'),
    ]),
    transformShapes(114, 104, 1.05, 0, [...magnifier, transformShapes(0, 2, 0.9, 0, sadFace)]),
  ],
  search: [
    ...backdrop,
    groundShadow,
    drawProduct(46, 126, 1.8, -12, drinks.milk),
    drawProduct(152, 82, 1.6, 14, drinks.soda),
    transformShapes(96, 92, 1.2, 0, [...magnifier, drawProduct(1, 1, 0.95, 0, freshFoods.fruit)]),
  ],
  favorites: [
    ...alternateBackdrop,
    groundShadow,
    transformShapes(56, 88, 1, -14, [
      drawCard(58, 76, 11),
      drawProduct(-2, -10, 0.9, 0, drinks.yogurt),
      drawLine(palette.lilac, 4, 'M-17 22H6'),
    ]),
    transformShapes(144, 86, 1, 12, [
      drawCard(58, 76, 11),
      drawProduct(2, -10, 0.85, 0, snacks.cookie),
      drawLine(palette.lilac, 4, 'M-6 22h23'),
    ]),
    transformShapes(100, 132, 1.75, 0, heart),
    transformShapes(100, 40, 0.5, -10, heart),
  ],
  assistant: [
    ...backdrop,
    transformShapes(134, 136, 1, 6, [
      drawRoundedPath(palette.mint, 2, 'M14 18l16 16-2-20z'),
      drawRect(palette.mint, -38, -24, 76, 48, 18),
      drawDots(palette.ink, 4, '-15,3 0,3 15,3'),
    ]),
    transformShapes(90, 80, 1, -5, [
      drawRoundedPath(palette.violet, 3, 'M-36 32l-4 24 28-20z'),
      drawRect(palette.violet, -56, -42, 112, 82, 28),
      drawRect(palette.cream, -42, -29, 84, 56, 19),
      transformShapes(0, -3, 1.35, 0, happyFace),
    ]),
    drawSparkle(palette.yellow, 144, 42, 2.2),
    drawProduct(56, 156, 0.85, -12, freshFoods.fruit),
  ],
};
