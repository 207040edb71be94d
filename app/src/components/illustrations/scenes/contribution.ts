import { snacks } from '../categories/snacks';
import { palette } from '../palette';
import { applyOpacity, drawLine, drawRect, transformShapes } from '../shapes';
import {
  alternateBackdrop,
  backdrop,
  camera,
  cloud,
  drawBadge,
  drawCard,
  drawProduct,
  drawSparkle,
  groundShadow,
  nutritionLabel,
} from './parts';

// Coordinates are in a 200 × 200 view box.

const photoFrame = [drawCard(64, 82, 8), drawRect(palette.mist, -26, -35, 52, 60, 4)];
const frontPhoto = [
  drawCard(64, 82, 8),
  drawRect(palette.violet, -26, -35, 52, 60, 4),
  drawProduct(0, -5, 1.1, 0, snacks.chips),
];
const tablePhoto = [...photoFrame, transformShapes(0, -5, 0.52, 0, nutritionLabel)];
const ingredientsPhoto = [
  ...photoFrame,
  drawLine(palette.pink, 4, 'M-17-24H6'),
  drawLine(palette.violet, 3, 'M-17-13h34M-17-4h28M-17 5h34M-17 14H4'),
];

export const contributionScenes = {
  labelPhotos: [
    ...backdrop,
    transformShapes(50, 96, 0.88, -16, tablePhoto),
    transformShapes(150, 96, 0.88, 16, ingredientsPhoto),
    transformShapes(100, 80, 1.05, 0, frontPhoto),
    transformShapes(100, 158, 0.48, 0, camera),
  ],
  uploading: [
    ...alternateBackdrop,
    transformShapes(100, 70, 1.05, 0, cloud),
    transformShapes(100, 72, 1.1, 0, drawBadge(palette.mint, 'upload')),
    transformShapes(66, 144, 0.6, -14, tablePhoto),
    transformShapes(134, 144, 0.6, 14, ingredientsPhoto),
    transformShapes(100, 146, 0.68, 0, frontPhoto),
  ],
  extracting: [
    ...backdrop,
    transformShapes(100, 100, 1.2, 0, nutritionLabel),
    drawLine(
      palette.mint,
      5,
      'M42 54V42q0-14 14-14h10M134 28h10q14 0 14 14v12M158 146v12q0 14-14 14h-10M66 172H56q-14 0-14-14v-12',
    ),
    applyOpacity(0.2, drawRect(palette.pink, 46, 92, 108, 20, 2)),
    drawLine(palette.pink, 4, 'M36 112h128'),
    drawSparkle(palette.yellow, 150, 80, 2),
    drawSparkle(palette.yellow, 48, 130, 1.2),
  ],
  submitted: [
    ...alternateBackdrop,
    groundShadow,
    transformShapes(88, 98, 1.35, -8, frontPhoto),
    transformShapes(134, 134, 1.6, 0, drawBadge(palette.mint, 'check')),
    drawLine(palette.pink, 4, 'M150 72q10-2 8-9t9-9M32 122l-8 4'),
    drawLine(palette.lime, 4, 'M164 94l10-3M66 30l-4-8'),
    drawLine(palette.orange, 4, 'M120 28l4-8M28 82l-8-4'),
  ],
};
