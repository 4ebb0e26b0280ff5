import {z} from 'zod';

import {OperatorError} from './OperatorError';

const proxyAddressSchema = z.union(
  [
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'expected IP addresses, CIDR ranges, "loopback", "linklocal" or "uniquelocal"',
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'expected a URL such as postgres://user:password@localhost:5432/okolica',
  }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform(value => value.split(',').map(address => address.trim()))
    .pipe(z.array(proxyAddressSchema)),
  REPORT_RATE_LIMIT_PER_HOUR: z.coerce.number().int().positive().default(60),
});

export interface ServerConfig {
  databaseUrl: string;
  host: string;
  port: number;
  trustedProxies: string[];
  reportRateLimitPerHour: number;
}

export function readConfig(
  environment: Record<string, string | undefined>,
): ServerConfig {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    const causes = error.issues.map(
      issue => `${String(issue.path[0])}: ${issue.message}`,
    );
    throw new OperatorError(`Invalid configuration. ${causes.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUST_PROXY,
    reportRateLimitPerHour: data.REPORT_RATE_LIMIT_PER_HOUR,
  };
}
