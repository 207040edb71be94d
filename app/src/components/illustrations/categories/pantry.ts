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

const bowl = 'M4 24h40q0 12-11 16v3H15v-3Q4 36 4 24z';
const jar = 'M14 12h20q5 3 5 9v17q0 6-6 6H15q-6 0-6-6V21q0-6 5-9z';

export const pantry = {
  can: [
    drawPath(palette.lilac, 'M6 31h36v3a18 7 0 0 1-36 0z'),
    drawPath(palette.mint, 'M6 17h36v14a18 7 0 0 1-36 0z'),
    drawEllipse(palette.lilac, 24, 16, 18, 7.5),
    drawEllipse(palette.mist, 24, 16, 15, 5.3),
    addOutline(drawEllipse('none', 20, 16, 4, 2), 1.5, palette.violet),
    drawLine(palette.violet, 1.5, 'M24 16h5'),
    drawPath(palette.white, 'M15 30.5q6-6.5 13-1.5l4-2.5v8L28 32q-7 5-13-1.5z'),
  ],
  cereal: [
    drawLine(palette.violet, 3, 'M32 23l9-16'),
    addOutline(drawDots('none', 3.2, '11,21 27,13 29,21'), 3, palette.orange),
    addOutline(drawDots('none', 3.2, '20,21 37,22'), 3, palette.pink),
    addOutline(drawCircle('none', 17, 13.5, 3.2), 3, palette.lime),
    drawPath(palette.blue, bowl),
    drawRect(palette.sky, 3, 23, 42, 4, 2),
    drawLine(palette.sky, 2, 'M11 31q2 3.5 6 5'),
  ],
  flour: [
    drawPath(palette.wheat, 'M12 11h24q3 14 3 29 0 4-4 4H13q-4 0-4-4 0-15 3-29z'),
    drawRect(palette.crust, 10, 5, 28, 8, 2.5),
    drawCircle(palette.cream, 24, 28, 11),
    drawLine(palette.caramel, 1.5, 'M24 37V22'),
    drawLine(palette.orangeDark, 2.6, 'M24 20v2M20 24l2 2M28 24l-2 2M20 29.5l2 2M28 29.5l-2 2'),
  ],
  grains: [
    addOutline(drawPath(palette.white, 'M8 27C7 5 35 5 34 27z')),
    drawLine(palette.lilac, 1.5, 'M15 18l1.5-1.5M21 14.5h2M25 19l1.5 1.5M19 21.5h2'),
    drawPath(palette.orangeDark, 'M3 25h36q0 11-10 15v3H13v-3Q3 36 3 25z'),
    drawRect(palette.orange, 2, 24, 38, 4, 2),
    drawLine(palette.redDark, 6, 'M30 41q4 3 8 0M39 33q4 .5 4 5'),
    drawLine(palette.rose, 1.2, 'M31 40.5l2 .8M40 32.5l1.5.8'),
  ],
  groceries: [
    rotateShapes(14, 31, 20, [
      drawRect(palette.wheat, 27, 3, 9, 24, 4.5),
      drawLine(palette.caramel, 1.5, 'M30 9l3-1M30 14l3-1'),
    ]),
    drawDots(palette.green, 5, '13,14 17,9.5 21,14'),
    drawCircle(palette.red, 23, 19, 6),
    drawRoundedPath(palette.crust, 2, 'M10 22h28l-2 20H12z'),
    drawLine(palette.cream, 2.4, 'M18 28a6 6.5 0 0 0 12 0'),
  ],
  honey: [
    drawLine(palette.caramel, 2.6, 'M27 13l9-9'),
    drawPath(palette.orange, 'M14 15h20c11 8 10 29-4 29H18C4 44 3 23 14 15z'),
    drawRect(palette.caramel, 11, 11, 26, 6, 3),
    drawPath(palette.orangeDark, 'M12 17h18v3a2 2 0 0 1-4 0h-5v2a2.5 2.5 0 0 1-5 0v-2h-6z'),
    drawRoundedPath(palette.cream, 1, 'M24 26l6 3.4v6.8l-6 3.4-6-3.4v-6.8z'),
    drawPath(palette.orangeDark, 'M24 28c5 6 3.4 9 0 9s-5-3 0-9z'),
  ],
  jar: [
    drawPath(palette.pinkDark, jar),
    drawRect(palette.yellow, 11, 5, 26, 8, 2.5),
    drawLine(palette.orangeDark, 1.3, 'M16 7.5v3M21.3 7.5v3M26.7 7.5v3M32 7.5v3'),
    drawRect(palette.cream, 13, 22, 22, 16, 4),
    drawDots(palette.pink, 3.2, '20.5,32 27.5,32'),
    drawLine(palette.green, 1.5, 'M21 29l3-4 3 4'),
    drawLine(palette.rose, 1.8, 'M13.5 18.5l2-2'),
  ],
  oil: [
    drawPath(palette.yellow, 'M20.5 8h7v7q7.5 3 7.5 10v16q0 4-4 4H17q-4 0-4-4V25q0-7 7.5-10z'),
    drawRect(palette.green, 19.5, 3, 9, 6, 1.5),
    drawPath(palette.green, 'M13 25h22v14H13z'),
    drawPath(palette.butter, 'M24 26.5c6 7 4 10.5 0 10.5s-6-3.5 0-10.5z'),
    drawLine(palette.cream, 1.8, 'M21 18.5q-2.5 1-3.5 3'),
  ],
  panela: [
    drawRoundedPath(palette.caramel, 1.5, 'M5 23l19 7v11L5 33z'),
    drawRoundedPath(palette.cocoa, 1.5, 'M25 30l17-7v10l-17 8z'),
    drawRoundedPath(palette.crust, 1.5, 'M5 22l18-7 19 7-18 7z'),
    drawDots(palette.caramel, 0.9, '17,22 25,25 30,21.5'),
    drawDots(palette.crust, 0.9, '10,30 18,34.5'),
    drawLine(palette.lime, 4.5, 'M11 13l23-6'),
    drawLine(palette.green, 1.5, 'M17.5 9l1.2 4.4M26 6.8l1.2 4.4'),
    drawPath(palette.green, 'M34 7q8-2 11 7-8 0-11-7z'),
  ],
  pasta: [
    drawLine(palette.lilac, 2.4, 'M33 16l9-11'),
    drawPath(palette.yellow, 'M7 25a17 15 0 0 1 34 0z'),
    drawLine(
      palette.orangeDark,
      1.3,
      'M11.5 25a12.5 11 0 0 1 25 0M16 25a8 7 0 0 1 16 0M20.5 25a3.5 3 0 0 1 7 0',
    ),
    drawPath(palette.red, 'M16 13q2-5 8-5t8 5q-1 3-4 2-4 4-7 0-4 1-5-2z'),
    drawPath(palette.green, 'M24 9q0-6 6-5-1 5-6 5z'),
    drawPath(palette.violet, bowl),
    drawRect(palette.lilac, 3, 23, 42, 4, 2),
  ],
  sachet: [
    rotateShapes(-8, 24, 24, [
      drawRect(palette.green, 9, 6, 30, 36, 2),
      drawLine(palette.lime, 1.3, 'M12 10h24M12 38h24'),
      drawCircle(palette.cream, 24, 24, 10),
      drawPath(palette.orangeDark, 'M18 25q6-12 12 0z'),
      drawPath(palette.caramel, 'M16.5 25h15q-1 6-7.5 6t-7.5-6z'),
    ]),
  ],
  salt: [
    addOutline(drawPath(palette.white, 'M16 16h16l4 23q.5 5-4 5H16q-4.5 0-4-5z'), 1.8),
    drawPath(palette.sky, 'M16.9 17h14.2l1.6 10q-4-2.5-8.7 0t-8.7 0z'),
    drawPath(palette.violet, 'M14 17v-3a10 10 0 0 1 20 0v3z'),
    drawDots(palette.mist, 1.1, '24,8 20,11.5 28,11.5 24,12.5'),
    drawDots(palette.lilac, 1, '20,33 27,35 22,39 30,39.5'),
  ],
  sauce: [
    drawRoundedPath(palette.orange, 0.8, 'M23 3.5h2l2 8h-6z'),
    drawPath(palette.red, 'M17 14h14q4 8 4 18v8q0 5-5 5H18q-5 0-5-5v-8q0-10 4-18z'),
    drawRect(palette.yellow, 16.5, 10, 15, 5.5, 2),
    drawEllipse(palette.cream, 24, 31, 8, 9),
    drawCircle(palette.redDark, 24, 32, 5),
    drawLine(palette.green, 1.7, 'M21.5 26.5l2.5 2 2.5-2'),
  ],
  soup: [
    drawLine(palette.lilac, 2.2, 'M15 7q-3 2.5 0 5t0 4M24 4q-3 2.5 0 5t0 5M33 7q-3 2.5 0 5t0 4'),
    drawPath(palette.mintDark, bowl),
    drawEllipse(palette.mint, 24, 24.5, 20, 6),
    drawEllipse(palette.orange, 24, 24.5, 17, 4),
    drawDots(palette.green, 1.3, '15,24.5 29,23.5'),
    drawDots(palette.red, 1.4, '22,25.5 34,25'),
  ],
};
