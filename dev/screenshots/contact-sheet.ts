import sharp from 'sharp';

export interface Screenshot {
  stateName: string;
  filePath: string;
}

const maxColumnCount = 5;
const gap = 16;
const labelHeight = 28;

function splitIntoRows<Item>(items: Item[]): Item[][] {
  const rowCount = Math.ceil(items.length / maxColumnCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    items.slice(rowIndex * maxColumnCount, (rowIndex + 1) * maxColumnCount),
  );
}

async function renderCell({ stateName, filePath }: Screenshot, cellWidth: number) {
  const label = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${cellWidth}" height="${labelHeight}">
      <text y="19" font-family="Roboto, sans-serif" font-size="17" fill="white">${stateName}</text>
    </svg>`;
  const { data, info } = await sharp(filePath).resize(cellWidth).toBuffer({ resolveWithObject: true });
  return { label: Buffer.from(label), image: data, height: labelHeight + info.height };
}

/** Writes the screenshots as one labelled grid, each scaled to `cellWidth` pixels. */
export async function writeContactSheet(
  screenshots: Screenshot[],
  cellWidth: number,
  outputPath: string,
): Promise<void> {
  const cells = await Promise.all(screenshots.map((screenshot) => renderCell(screenshot, cellWidth)));
  const overlays = [];
  let top = gap;
  for (const row of splitIntoRows(cells)) {
    for (const [columnIndex, cell] of row.entries()) {
      const left = gap + columnIndex * (cellWidth + gap);
      overlays.push({ input: cell.label, left, top }, { input: cell.image, left, top: top + labelHeight });
    }
    top += Math.max(...row.map((cell) => cell.height)) + gap;
  }
  const width = gap + Math.min(cells.length, maxColumnCount) * (cellWidth + gap);
  await sharp({ create: { width, height: top, channels: 3, background: '#5c5c5c' } })
    .composite(overlays)
    .toFile(outputPath);
}
