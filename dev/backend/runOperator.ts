import {execFile} from 'node:child_process';

export interface OperatorResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs `npm run operator -- <commandArguments>` on the database at `databaseUrl`. */
export function runOperator(
  databaseUrl: string,
  commandArguments: string[],
): Promise<OperatorResult> {
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', 'server/src/operator/main.ts', ...commandArguments],
      {env: {...process.env, DATABASE_URL: databaseUrl}, maxBuffer: Infinity},
      (_error, stdout, stderr) =>
        resolve({exitCode: child.exitCode, stdout, stderr}),
    );
  });
}
