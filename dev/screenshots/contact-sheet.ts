import sharp from 'sharp';

export interface Screenshot {
  stateName: string;
  filePath: string;
}

interface CellSize {
  width: number;
  height: number;
}

interface Cell {
  label: string;
  image: Buffer;
}

const columnCount = 5;
const cellsPerSheet = 10;
const gap = 16;
const labelHeight = 28;

/** Scales a screenshot to the cell width, and cuts a full-length one into cells of the screen's height. */
async function splitIntoCells(
  { stateName, filePath }: Screenshot,
  { width, height }: CellSize,
): Promise<Cell[]> {
  const { data, info } = await sharp(filePath).resize(width).toBuffer({ resolveWithObject: true });
  return Promise.all(
    Array.from({ length: Math.ceil(info.height / height) }, async (_, index) => {
      const top = index * height;
      const region = { left: 0, top, width, height: Math.min(height, info.height - top) };
      return {
        label: index === 0 ? stateName : `${stateName} (${index + 1})`,
        image: await sharp(data).extract(region).toBuffer(),
      };
    }),
  );
}

function renderLabel(label: string, width: number): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${labelHeight}">
      <text y="19" font-family="Roboto, sans-serif" font-size="17" fill="white">${label}</text>
    </svg>`);
}

async function writeSheet(cells: Cell[], cellSize: CellSize, outputPath: string): Promise<void> {
  const columnWidth = cellSize.width + gap;
  const rowHeight = labelHeight + cellSize.height + gap;
  const overlays = cells.flatMap(({ label, image }, index) => {
    const left = gap + (index % columnCount) * columnWidth;
    const top = gap + Math.floor(index / columnCount) * rowHeight;
    return [
      { input: renderLabel(label, cellSize.width), left, top },
      { input: image, left, top: top + labelHeight },
    ];
  });
  const width = gap + Math.min(cells.length, columnCount) * columnWidth;
  const height = gap + Math.ceil(cells.length / columnCount) * rowHeight;
  await sharp({ create: { width, height, channels: 3, background: '#5c5c5c' } })
    .composite(overlays)
    .toFile(outputPath);
}

/** Writes the screenshots as labelled grids named `pathPrefix`-1.png and so on, and returns their paths. */
export async function writeContactSheets(
  screenshots: Screenshot[],
  cellSize: CellSize,
  pathPrefix: string,
): Promise<string[]> {
  const cells = (
    await Promise.all(screenshots.map((screenshot) => splitIntoCells(screenshot, cellSize)))
  ).flat();
  return Promise.all(
    Array.from({ length: Math.ceil(cells.length / cellsPerSheet) }, async (_, index) => {
      const outputPath = `${pathPrefix}-${index + 1}.png`;
      await writeSheet(cells.slice(index * cellsPerSheet, (index + 1) * cellsPerSheet), cellSize, outputPath);
      return outputPath;
    }),
  );
}
