import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadConfig, readEnvironment } from './config.ts';

const DATABASE_URL = 'postgres://user:secret@localhost:5432/example';

describe('loadConfig', () => {
  it('needs only DATABASE_URL, and then listens on loopback and trusts no proxy', () => {
    expect(loadConfig({ DATABASE_URL })).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: false });
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://localhost/example'],
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['MODEL_BASE_URL', 'ftp://localhost'],
    ['MODERATOR_PASSWORD', 'short'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['EXTRACTOR_DAILY_CALL_LIMIT', '1.5'],
    ['TRUST_PROXY', 'yes'],
  ])('refuses %s=%s in one line that names the variable', (name, value) => {
    expect(() => loadConfig({ DATABASE_URL, [name]: value })).toThrow(new RegExp(`^${name} must [^\n]+$`));
  });

  it('keeps the value of an invalid DATABASE_URL out of the message', () => {
    expect(() => loadConfig({ DATABASE_URL: 'user:secret@localhost' })).toThrow(/^(?!.*secret)/);
  });

  it('refuses a model name without MODEL_BASE_URL', () => {
    expect(() => loadConfig({ DATABASE_URL, ASSISTANT_MODEL: 'example' })).toThrow(/^MODEL_BASE_URL/);
  });

  it('reads TRUST_PROXY as a list of addresses', () => {
    expect(loadConfig({ DATABASE_URL, TRUST_PROXY: '10.0.0.0/8, ::1' }).trustProxy).toEqual([
      '10.0.0.0/8',
      '::1',
    ]);
  });
});

describe('readEnvironment', () => {
  async function writeEnvFile(content) {
    const directory = await mkdtemp(path.join(tmpdir(), 'pilas-config-'));
    onTestFinished(async () => {
      vi.unstubAllEnvs();
      await rm(directory, { recursive: true });
    });
    const filePath = path.join(directory, '.env');
    await writeFile(filePath, content);
    return filePath;
  }

  it('prefers the environment to the file', async () => {
    const filePath = await writeEnvFile('PILAS_FIRST=file\nPILAS_SECOND=file');
    vi.stubEnv('PILAS_FIRST', 'environment');

    expect(readEnvironment(filePath)).toMatchObject({ PILAS_FIRST: 'environment', PILAS_SECOND: 'file' });
  });

  it('treats an empty value as unset', async () => {
    expect(readEnvironment(await writeEnvFile('PILAS_FIRST='))).not.toHaveProperty('PILAS_FIRST');
  });
});
