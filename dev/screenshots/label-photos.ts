import type { PhotoStep } from '@pilas/core/contribution';
import sharp from 'sharp';

const tableRows = [
  ['Calorías (kcal)', '498', '174'],
  ['Grasa total', '26 g', '9,1 g'],
  ['Grasa saturada', '11 g', '3,9 g'],
  ['Grasa trans', '180 mg', '63 mg'],
  ['Carbohidratos', '58 g', '20 g'],
  ['Azúcares totales', '2,4 g', '0,8 g'],
  ['Proteína', '8 g', '2,8 g'],
  ['Sodio', '466 mg', '163 mg'],
];
const ingredientLines = [
  'Almidón de yuca, queso (leche,',
  'sal, cuajo), aceite de palma,',
  'huevo, sal.',
  'CONTIENE LECHE Y HUEVO.',
];

function drawTableRow([name, per100, perServing]: string[], index: number): string {
  return `<g transform="translate(0 ${340 + index * 80})">
    <path d="M110 -52H790" stroke="#111" stroke-width="3"/><text x="120">${name}</text>
    <text x="610" text-anchor="end">${per100}</text><text x="780" text-anchor="end">${perServing}</text></g>`;
}

const drawings: Record<PhotoStep, string> = {
  front: `<g text-anchor="middle" font-weight="bold" fill="#a3162f">
    <text x="450" y="330" font-size="120">Rosquitas</text><text x="450" y="430" font-size="70">de queso</text></g>
    <g fill="none" stroke="#fff0c9" stroke-width="70">
    <circle cx="330" cy="680" r="110"/><circle cx="580" cy="830" r="110"/></g>`,
  nutrition: `<rect x="90" y="160" width="720" height="780" fill="#fff" stroke="#111" stroke-width="6"/>
    <text x="120" y="245" font-size="46" font-weight="bold">Información Nutricional</text>
    ${tableRows.map(drawTableRow).join('')}`,
  ingredients: `<rect x="90" y="390" width="720" height="420" fill="#fff"/>
    <text x="120" y="480" font-size="46" font-weight="bold">Ingredientes</text>
    ${ingredientLines.map((line, index) => `<text x="120" y="${560 + index * 60}">${line}</text>`).join('')}`,
};

/** Draws a side of the sample extraction's package as a PNG. */
export function renderLabelPhoto(step: PhotoStep): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" font-family="sans-serif" font-size="38">
    <rect width="900" height="1200" fill="#5b4a42"/>
    <rect x="40" y="50" width="820" height="1100" rx="50" fill="#f6b93b"/>${drawings[step]}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
