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

export const freshFoods = {
  arepa: [
    drawEllipse(palette.crust, 24, 29, 21, 13),
    drawEllipse(palette.wheat, 24, 24, 21, 13.5),
    drawLine(palette.caramel, 2.2, 'M9 25l10-9M14 30.5l17-15M23 33l15-13.5M33 31l6-5.5'),
    drawRoundedPath(palette.orange, 1.2, 'M18 20l7 2 5-3v3l-5 3.5-7-2.5z'),
    drawRoundedPath(palette.butter, 1.2, 'M18 19l5-3 7 2-5 3.5z'),
  ],
  bread: [
    drawPath(palette.caramel, 'M18 9h16c12 0 12 11 7 14v14q0 3-3 3H18z'),
    drawPath(palette.crust, 'M14 9h12c12 0 12 11 7 14v14q0 3-3 3H10q-3 0-3-3V23C2 20 2 9 14 9z'),
    drawPath(palette.wheat, 'M14 12h12c8 0 8.5 7 4 9.5V37H10V21.5C5.5 19 6 12 14 12z'),
    drawDots(palette.crust, 1, '16,22 24,26 18,31'),
  ],
  butter: [
    drawPath(palette.blue, 'M3 32h42q-1 7-8 7H11q-7 0-8-7z'),
    drawRoundedPath(palette.orange, 1, 'M32 21l8-7v11l-8 7z'),
    drawRoundedPath(palette.yellow, 1, 'M8 21h23v11H8z'),
    drawRoundedPath(palette.butter, 1, 'M16 13h24l-8 7H8z'),
    drawRect(palette.sky, 2, 31.5, 44, 3, 1.5),
    drawLine(palette.butter, 1.8, 'M12 25h7'),
  ],
  cheese: [
    drawRoundedPath(palette.yellow, 1.5, 'M6 23 29 9q11 3 13 14z'),
    drawRoundedPath(palette.orange, 1.5, 'M6 24h36v14H6z'),
    drawDots(palette.orangeDark, 3, '15,31 34,29.5'),
    drawDots(palette.orangeDark, 1.9, '25,34.5 23,27'),
    drawEllipse(palette.orange, 28, 16.5, 3.5, 1.8),
  ],
  egg: [
    drawPath(palette.crust, 'M17 5c7 0 13 12 13 20a13 13 0 0 1-26 0C4 17 10 5 17 5z'),
    drawLine(palette.wheat, 2.2, 'M9 21q1-6 5-10'),
    addOutline(drawPath(palette.white, 'M20 24c4-7 12-6 16-3s9 4 8 11-6 8-11 10-9-1-13-3-4-9 0-15z')),
    drawCircle(palette.orange, 31, 31, 6.5),
    drawLine(palette.butter, 1.6, 'M27.5 30q.5-2 3-2.5'),
  ],
  fish: [
    drawRoundedPath(palette.blueDark, 1.5, 'M33 24l10-9q-3 9 0 18zM16 15q5-7 12-5l-1 8zM19 33q3 6 8 5v-8z'),
    drawPath(palette.blue, 'M3 24c7-15 26-14 34 0-8 14-27 15-34 0z'),
    drawPath(palette.sky, 'M3 24q4-8 12-10.3Q21 24 15 34.3 7 32 3 24z'),
    drawCircle(palette.ink, 11, 22, 1.7),
    drawLine(palette.sky, 1.6, 'M22 19q2.5 2 0 4.5M22 25.5q2.5 2 0 4.5M28 22q2.5 2 0 4.5'),
  ],
  fruit: [
    drawLine(palette.caramel, 2.6, 'M24 16q0-6-3-10'),
    drawPath(palette.red, 'M24 15c9-6 18 0 17 11S33 47 24 43C15 47 8 37 7 26s8-17 17-11z'),
    drawPath(palette.redDark, 'M39 18c6 11-3 30-15 25 10-2 17-13 15-25z'),
    drawPath(palette.green, 'M25 12q1-10 12-8-2 10-12 8z'),
    drawLine(palette.rose, 2.4, 'M12.5 26q0-6 5-7'),
  ],
  meat: [
    drawPath(palette.redDark, 'M4 22h40v5c0 9-8 14-16 14-7 0-9-5-14-5C8 36 4 33 4 27z'),
    addOutline(
      drawPath(palette.red, 'M5 21C5 11 19 8 28 8s15 6 15 14-7 13-15 13c-7 0-9-5-14-5s-9-3-9-9z'),
      2.4,
      palette.rose,
    ),
    drawLine(palette.rose, 1.5, 'M27 20l-8-2-7 3M31 24l-3 7M19 18l2-5'),
    drawCircle(palette.cream, 31, 20, 4.5),
    drawCircle(palette.wheat, 31, 20, 1.8),
  ],
  sausage: [
    drawRoundedPath(palette.caramel, 1, 'M10 13l-6-3 5-5zM35 38l3 6 5-5z'),
    drawLine(palette.redDark, 14, 'M13 17q2 16 18 18'),
    drawLine(palette.red, 10.5, 'M14 16.5q2 15 17.5 17.5'),
    drawLine(palette.redDark, 1.8, 'M13 22l5-3.5M17 28l4.5-4M23 32.5l3.5-4.5'),
    drawCircle(palette.redDark, 35, 14, 8.5),
    drawCircle(palette.rose, 35, 14, 6.7),
    drawDots(palette.cream, 1.1, '32,12 37.5,12 35,17'),
  ],
  vegetable: [
    rotateShapes(38, 24, 24, [
      drawLine(palette.green, 4, 'M24 14V1M23 13l-6-8M25 13l6-8'),
      drawPath(
        palette.orangeDark,
        'M24 12c7 0 9.5 3 8.5 9S28 41 26 46q-2 3.5-4 0c-2-5-5.5-19-6.5-25s1.5-9 8.5-9z',
      ),
      drawLine(palette.butter, 1.7, 'M17.5 21h5M25 27h4.5M20.5 34h4'),
    ]),
  ],
};
