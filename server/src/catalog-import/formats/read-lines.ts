import { open, type FileHandle } from 'node:fs/promises';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CommandError } from '../../command.ts';

export interface LineBatch {
  /** Undecoded lines without their line feed. */
  lines: Buffer[];
  /** The share of the file that has been read, from 0 to 1. */
  progress: number;
}

/** The document limit of MongoDB, from which the dump is exported. A typical product has 20 KB. */
export const maxLineBytes = 16 * 1024 * 1024;

const chunkBytes = 1024 * 1024;
const lineFeed = 0x0a;
const gzipSignature = Buffer.from([0x1f, 0x8b]);

/** Streams the lines of a plain or gzip file. Throws a `CommandError` if the file is unreadable or damaged. */
export async function* readLines(filePath: string): AsyncGenerator<LineBatch> {
  let file: FileHandle | undefined;
  try {
    file = await open(filePath);
    const { size } = await file.stat();
    const { buffer: signature } = await file.read(Buffer.alloc(2), 0, 2, 0);
    const source = file.createReadStream({ highWaterMark: chunkBytes / 4 });
    // Buffering lets zlib's thread inflate the next chunks while the caller scans this one.
    const options = { chunkSize: chunkBytes, readableHighWaterMark: 4 * chunkBytes };
    const decoder = signature.equals(gzipSignature) ? createGunzip(options) : new PassThrough();
    // The iteration below rethrows any error of the pipeline.
    const chunks = pipeline(source, decoder, () => undefined);
    for await (const lines of splitLines(chunks)) yield { lines, progress: source.bytesRead / size };
  } catch (error) {
    throw describeReadError(error, filePath);
  } finally {
    await file?.close();
  }
}

async function* splitLines(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer[]> {
  let partialLine: Buffer[] = [];
  for await (const chunk of chunks) {
    const lines: Buffer[] = [];
    let start = 0;
    for (let end = chunk.indexOf(lineFeed); end !== -1; end = chunk.indexOf(lineFeed, start)) {
      const line = chunk.subarray(start, end);
      lines.push(start === 0 ? Buffer.concat([...partialLine, line]) : line);
      start = end + 1;
    }
    if (start > 0) partialLine = [];
    partialLine.push(chunk.subarray(start));
    if (partialLine.reduce((sum, part) => sum + part.length, 0) > maxLineBytes) {
      throw new CommandError(`A line exceeds ${maxLineBytes} bytes. An export has one product on each line.`);
    }
    yield lines;
  }
  yield [Buffer.concat(partialLine)];
}

function describeReadError(error: unknown, filePath: string): unknown {
  if (!(error instanceof Error) || !('code' in error)) return error;
  const message = String(error.code).startsWith('Z_')
    ? `${filePath} is a truncated or corrupt gzip file (${error.message}). Download it again and repeat the import.`
    : `Cannot read ${filePath} (${error.message}).`;
  return new CommandError(message, { cause: error });
}
