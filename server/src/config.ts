import dotenv from 'dotenv';
import { z } from 'zod';
import { CommandError } from './command.ts';

export type Environment = Record<string, string | undefined>;

function createIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const trustProxySchema = z.string().transform((value, context) => {
  if (value === 'true' || value === 'false') return value === 'true';
  const addresses = value.split(',').map((address) => address.trim());
  if (addresses.every((address) => proxyAddressSchema.safeParse(address).success)) return addresses;
  context.addIssue('must be false, true, or comma-separated IP addresses and CIDR ranges');
  return z.NEVER;
});

const environmentSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: 'must be a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE',
    }),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    PHOTO_DIRECTORY: z.string().default('photos'),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https URL' }).optional(),
    MODEL_API_KEY: z.string().optional(),
    EXTRACTOR_MODEL: z.string().optional(),
    ASSISTANT_MODEL: z.string().optional(),
    EXTRACTOR_DAILY_CALL_LIMIT: createIntegerSchema(0, 1e9).default(2000),
    ASSISTANT_DAILY_CALL_LIMIT: createIntegerSchema(0, 1e9).default(20_000),
    MODERATOR_PASSWORD: z.string().min(12, 'must have at least 12 characters').optional(),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1e9).default(3000),
    TRUST_PROXY: trustProxySchema.default(false),
  })
  .refine((values) => !values.MODEL_BASE_URL || values.EXTRACTOR_MODEL || values.ASSISTANT_MODEL, {
    path: ['EXTRACTOR_MODEL'],
    error: 'or ASSISTANT_MODEL must name a model when MODEL_BASE_URL is set',
  })
  .refine((values) => values.MODEL_BASE_URL || !(values.EXTRACTOR_MODEL || values.ASSISTANT_MODEL), {
    path: ['MODEL_BASE_URL'],
    error: 'is required when EXTRACTOR_MODEL or ASSISTANT_MODEL is set',
  });

export type Config = ReturnType<typeof loadConfig>;

/** Returns the non-empty variables of the process, and those of `envFilePath` that it does not set. */
export function readEnvironment(envFilePath = '.env'): Environment {
  const fileVariables: Record<string, string> = {};
  dotenv.config({ path: envFilePath, processEnv: fileVariables, quiet: true });
  const entries = [...Object.entries(fileVariables), ...Object.entries(process.env)];
  return Object.fromEntries(entries.filter(([, value]) => value));
}

/** Validates the variables. Throws a `CommandError` that names the first invalid one, but not its value. */
export function loadConfig(environment: Environment = readEnvironment()) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    const [issue] = result.error.issues;
    throw new CommandError(`${issue?.path.join()} ${issue?.message}. Set it in the environment or in .env.`);
  }
  const values = result.data;
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    photoDirectory: values.PHOTO_DIRECTORY,
    modelBaseUrl: values.MODEL_BASE_URL,
    modelApiKey: values.MODEL_API_KEY,
    extractorModel: values.EXTRACTOR_MODEL,
    assistantModel: values.ASSISTANT_MODEL,
    extractorDailyCallLimit: values.EXTRACTOR_DAILY_CALL_LIMIT,
    assistantDailyCallLimit: values.ASSISTANT_DAILY_CALL_LIMIT,
    moderatorPassword: values.MODERATOR_PASSWORD,
    rateLimitPerMinute: values.RATE_LIMIT_PER_MINUTE,
    trustProxy: values.TRUST_PROXY,
  };
}
