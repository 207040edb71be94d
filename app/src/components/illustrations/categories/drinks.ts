import { palette } from '../palette';
import {
  addOutline,
  drawCircle,
  drawDots,
  drawEllipse,
  drawLine,
  drawPath,
  drawRect,
  drawRoundedPath,
  rotateShapes,
} from '../shapes';

// Coordinates are in a 48 × 48 view box.

export const drinks = {
  beer: [
    drawLine(palette.orangeDark, 3.5, 'M33 20h4q4 0 4 4v7q0 4-4 4h-4'),
    drawRect(palette.orange, 9, 13, 25, 31, 4),
    drawLine(palette.butter, 2.5, 'M15.5 26v12M21.5 28v10M27.5 25v13'),
    addOutline(
      drawPath(
        palette.cream,
        'M11 18a5 5 0 0 1 0-10 7 7 0 0 1 11-2 6 6 0 0 1 9 2 5 5 0 0 1 1 10h-8v3a3 3 0 0 1-6 0v-3z',
      ),
      1.5,
      palette.wheat,
    ),
  ],
  coffee: [
    drawLine(palette.lilac, 2.2, 'M17 5q-3 2.5 0 5t0 4M26 4q-3 2.5 0 5t0 5'),
    drawRect(palette.lilac, 5, 40, 34, 4, 2),
    drawLine(palette.pinkDark, 3.2, 'M35 24h3a5 5 0 0 1 0 10h-6'),
    drawPath(palette.pink, 'M7 21h30v6q0 14-15 14T7 27z'),
    drawEllipse(palette.rose, 22, 21, 15, 4),
    drawEllipse(palette.cocoa, 22, 21.3, 12.5, 2.6),
    drawLine(palette.rose, 2, 'M12 29q.5 4 4 6.5'),
  ],
  formula: [
    rotateShapes(20, 24, 24, [
      drawPath(palette.crust, 'M17 15q0-5 4.5-6V6a2.5 2.5 0 0 1 5 0v3q4.5 1 4.5 6z'),
      drawRect(palette.sky, 14, 17, 20, 28, 6),
      drawRect(palette.white, 16.5, 25, 15, 17.5, 4),
      drawRect(palette.pink, 14.5, 13, 19, 6, 2),
      drawLine(palette.blue, 1.6, 'M20 29h5M20 33.5h3M20 38h5'),
    ]),
  ],
  juice: [
    drawLine(palette.pink, 2.6, 'M27 13V6l8-2'),
    drawRect(palette.orangeDark, 12, 12, 25, 32, 3),
    drawRect(palette.orange, 11, 12, 20, 32, 3),
    drawCircle(palette.cream, 21, 29, 7.5),
    drawCircle(palette.orangeDark, 21, 29, 5.8),
    drawLine(palette.cream, 1.1, 'M21 23v12M16 26l10 6M16 32l10-6'),
    drawPath(palette.green, 'M21 21q0-6 7-5-1 6-7 5z'),
  ],
  milk: [
    drawRect(palette.blueDark, 16, 4, 17, 6, 1.5),
    drawRoundedPath(palette.lilac, 0.75, 'M32 9l5 9v25H27V18z'),
    addOutline(drawPath(palette.white, 'M11 18h17v25H11z')),
    drawRoundedPath(palette.blue, 0.75, 'M16 9h16l-4 9H11z'),
    drawRoundedPath(palette.blue, 0.75, 'M11 38q4-3 8.5 0t8.5 0v5H11z'),
    drawRoundedPath(palette.blueDark, 0.75, 'M29 38l8-2v7h-8z'),
    drawPath(palette.blue, 'M19.5 22c6 7 4 10.5 0 10.5s-6-3.5 0-10.5z'),
  ],
  soda: [
    drawPath(palette.pink, 'M20.5 8h7c0 6 6 7 6 14v19q0 4-4 4h-11q-4 0-4-4V22c0-7 6-8 6-14z'),
    drawRect(palette.yellow, 19.5, 3, 9, 5.5, 1.5),
    drawPath(palette.cream, 'M15.5 24h17v11h-17z'),
    drawLine(palette.pinkDark, 2, 'M18.5 30q3-3 5.5-.5t5.5-.5'),
    drawLine(palette.rose, 1.8, 'M21 16q-2.5 2-2.7 4.5'),
    drawDots(palette.rose, 1.8, '38,14 9.5,20'),
    drawDots(palette.rose, 1.1, '35,8 40,21 12,13'),
  ],
  tea: [
    drawLine(palette.lilac, 2.2, 'M18 4q-3 2.5 0 5t0 4M26 4q-3 2.5 0 5t0 4'),
    drawLine(palette.mintDark, 3.4, 'M34 22h2a6.5 6.5 0 0 1 0 13h-3'),
    drawPath(palette.mint, 'M8 19h27v17q0 8-8 8H16q-8 0-8-8z'),
    drawEllipse(palette.mintDark, 21.5, 19, 13.5, 3.5),
    drawEllipse(palette.caramel, 21.5, 19.2, 11, 2.1),
    drawLine(palette.white, 1.3, 'M19 21v9'),
    drawRoundedPath(palette.cream, 1, 'M19 28l4 3v8h-8v-8z'),
    drawPath(palette.green, 'M16.5 37.5q-.5-6 5-5.5.5 5.5-5 5.5z'),
  ],
  water: [
    drawPath(
      palette.sky,
      'M20.5 8h7v2q7 3 7 9v5l-1.5 2 1.5 2v13q0 4-4 4h-13q-4 0-4-4V28l1.5-2-1.5-2v-5q0-6 7-9z',
    ),
    drawRect(palette.blueDark, 19.5, 3, 9, 5.5, 1.5),
    drawPath(palette.blue, 'M13.5 22h21v15h-21z'),
    drawPath(palette.white, 'M24 24c6 7 4 10.5 0 10.5s-6-3.5 0-10.5z'),
    drawLine(palette.white, 1.8, 'M21 13.5q-3 1.5-3.5 4.5'),
  ],
  yogurt: [
    drawLine(palette.violet, 3, 'M29 14l6-9'),
    addOutline(drawPath(palette.white, 'M11 17h26l-3 23q-.4 3-3 3H17q-2.6 0-3-3z')),
    drawRect(palette.blue, 8, 13, 32, 6, 2.5),
    drawPath(palette.pink, 'M24 38q-6.5-4-6-9 1-4 6-3 5-1 6 3 .5 5-6 9z'),
    drawLine(palette.green, 2, 'M21 24.5l3 2 3-2M24 23v3'),
    drawDots(palette.cream, 0.7, '21.5,30 26.5,30 24,33.5'),
  ],
};
