import {execFileSync} from 'node:child_process';

/** Returns the standard output. Throws, with the standard error in the message, when the command fails. */
export function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function runReactNative(
  command: string,
  options: Record<string, string>,
): string {
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    command,
    ...args,
  ]);
}
