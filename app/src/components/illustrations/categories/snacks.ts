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

export const snacks = {
  bar: [
    rotateShapes(-38, 24, 24, [
      drawRect(palette.crust, 22, 17, 24, 14, 3.5),
      drawDots(palette.cocoa, 1.4, '35,21 41,26.5 34,27.5'),
      drawDots(palette.wheat, 1.3, '41,20.5 37.5,24.5'),
      drawRoundedPath(palette.violet, 0.8, 'M2 16h27v16H2l2-2.7-2-2.6L4 24l-2-2.7 2-2.6z'),
      drawRect(palette.lilac, 26, 14, 5, 20, 1.5),
      drawEllipse(palette.yellow, 15.5, 24, 6.5, 4),
    ]),
  ],
  cake: [
    drawRoundedPath(palette.crust, 1.5, 'M7 24h34v16H7z'),
    drawPath(palette.cream, 'M6.5 32h35v3.5h-35z'),
    drawRoundedPath(palette.rose, 1.5, 'M7 23l23-11q9 3 11 11v4q-3 3-6-1-4 4-8 0-4 4-8 0-4 4-7 0-3 3-5 1z'),
    drawLine(palette.green, 1.6, 'M27 11q0-5 4-6'),
    drawCircle(palette.pinkDark, 27, 14, 4.5),
    drawRect(palette.lilac, 3, 40, 42, 3.5, 1.7),
  ],
  candy: [
    rotateShapes(-35, 24, 24, [
      drawRoundedPath(palette.yellow, 1.5, 'M16 24 3 16q2 8 0 16zM32 24l13-8q-2 8 0 16z'),
      drawCircle(palette.pink, 24, 24, 12),
      drawLine(palette.cream, 2.4, 'M24 24a2 2 0 0 1 3 3c-4 4-10 0-9-5s8-8 13-3'),
    ]),
  ],
  chips: [
    drawRoundedPath(palette.yellow, 1, 'M10 7h28q-3 8-1 17t1 17H10q-1-8 1-17t-1-17z'),
    drawRect(palette.orange, 8.5, 4, 31, 4.5, 1.5),
    drawRect(palette.orange, 8.5, 39.5, 31, 4.5, 1.5),
    drawEllipse(palette.red, 24, 24, 11, 9.5),
    drawPath(palette.orange, 'M18 24q9-2 13 1c-1 6-10 6-13-1z'),
    drawPath(palette.butter, 'M16.5 23c4-1 6-6 11-5s3 6-1 8-8 3-10-3z'),
    drawLine(palette.butter, 1.5, 'M14 12l.5 4'),
  ],
  chocolate: [
    rotateShapes(14, 24, 24, [
      drawRect(palette.cocoa, 12, 4, 24, 30, 2.5),
      drawRoundedPath(palette.caramel, 0.8, 'M15 7h7v6h-7zM26 7h7v6h-7zM15 17h7v6h-7zM26 17h7v6h-7z'),
      drawRect(palette.pink, 11, 26, 26, 18, 2.5),
      drawRoundedPath(palette.yellow, 1, 'M11 23l26 2v3l-26 3z'),
      drawEllipse(palette.cream, 24, 37, 6.5, 2.8),
    ]),
  ],
  cookie: [
    drawCircle(palette.caramel, 24, 25, 19),
    drawCircle(palette.crust, 23.5, 23.5, 18.5),
    drawDots(palette.cocoa, 2.9, '17,16 31,20 26,32'),
    drawDots(palette.cocoa, 2.1, '14,28 26,11.5 34.5,29'),
    drawDots(palette.wheat, 1, '23,22 10.5,21 19,36'),
  ],
  cracker: [
    rotateShapes(12, 24, 24, [drawRect(palette.crust, 14, 6, 28, 28, 4)]),
    rotateShapes(-8, 24, 24, [
      addOutline(drawRect(palette.wheat, 6, 13, 28, 28, 4), 2, palette.orange),
      drawDots(palette.caramel, 1.3, '13,20 20,20 27,20 13,27 20,27 27,27 13,34 20,34 27,34'),
    ]),
  ],
  iceCream: [
    drawRoundedPath(palette.crust, 1.5, 'M15 25h18l-9 19z'),
    drawLine(palette.caramel, 1.2, 'M18 29l9 7M30 29l-9 7'),
    drawPath(palette.rose, 'M12.5 19a11.5 12 0 1 1 23 0c4 5-2 9-6 6-3 3.5-8 3.5-11 0-4 3-10-1-6-6z'),
    drawCircle(palette.pinkDark, 25, 5.5, 3.3),
    drawLine(palette.cream, 1.7, 'M17 16l1.5-2M29 20l2 1'),
    drawLine(palette.violet, 1.7, 'M22 20l1.5 1M27 14l2-1'),
  ],
  nuts: [
    rotateShapes(24, 17, 24, [
      drawPath(
        palette.crust,
        'M16 5c9 0 10 9 7.5 14q-1.5 4 .5 8c4 7 0 16-8 16S4 34 8 27q2-4 .5-8C6 14 7 5 16 5z',
      ),
      drawLine(palette.caramel, 1.4, 'M13 11v3M19 12v3M16 19v3M12 30v3M20 30v3M16 35v3'),
    ]),
    drawPath(palette.caramel, 'M38 19c7 8 9 24-3 24-11 0-8-16 3-24z'),
    drawLine(palette.wheat, 1.2, 'M36 27q-4 6-3 11M38.5 28q1 6-1 10'),
  ],
};
