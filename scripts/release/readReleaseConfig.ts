import {OperatorError} from '@okolica/server/OperatorError';
import {readFile} from 'node:fs/promises';
import {parseEnv} from 'node:util';
import {z} from 'zod';

const releaseConfigSchema = z.object({
  API_URL: z.url({
    protocol: /^https$/,
    error: 'API_URL must be the https address of the server.',
  }),
  MUNICIPALITY_DIRECTORY: z
    .string(
      'MUNICIPALITY_DIRECTORY must name the directory that holds municipality.json.',
    )
    .min(1),
});

/** Reads the file that react-native-config compiles into the app. That library ignores environment variables. */
export async function readReleaseConfig(
  envFilePath: string,
): Promise<z.infer<typeof releaseConfigSchema>> {
  const content = await readFile(envFilePath, 'utf8').catch((error: Error) => {
    throw new OperatorError(
      `A release build needs ${envFilePath} with API_URL and MUNICIPALITY_DIRECTORY: ${error.message}`,
    );
  });

  const {data, error} = releaseConfigSchema.safeParse(parseEnv(content));
  if (error) {
    throw new OperatorError(
      error.issues.map(issue => `${envFilePath}: ${issue.message}`).join('\n'),
    );
  }

  // Unlike `parseEnv`, react-native-config makes a trailing comment or space part of the value.
  const expectedLine = `API_URL=${data.API_URL}`;
  if (!content.split(/\r?\n/).includes(expectedLine)) {
    throw new OperatorError(
      `${envFilePath}: the API_URL line must read exactly ${expectedLine}, with no quotes, spaces or comment.`,
    );
  }
  return data;
}
