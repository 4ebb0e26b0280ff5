import {OperatorError, exitWithError} from './OperatorError';
import {readConfig} from './config';
import {connectDatabase} from './database/database';
import {assertMigrated} from './database/migrate';
import {createApp} from './http/createApp';

async function main(): Promise<void> {
  const config = readConfig(process.env);
  const database = await connectDatabase(config.databaseUrl);
  await assertMigrated(database);

  const app = await createApp({config, database, logStream: process.stdout});

  async function shutDownServer(): Promise<void> {
    await app.close();
    await database.destroy();
  }
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void shutDownServer().catch(exitWithError));
  }

  await app.ready();
  await app
    .listen({host: config.host, port: config.port})
    .catch((error: Error) => {
      throw new OperatorError(
        `Cannot listen on ${config.host}:${config.port} (${error.message}). Change HOST or PORT.`,
      );
    });
}

main().catch(exitWithError);
