import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Holds the intermediate files and open handles of one import. */
export interface Workspace {
  /** Creates an empty directory under the system's temporary directory. */
  createDirectory: () => Promise<string>;
  addCleanup: (cleanup: () => Promise<void>) => void;
}

export async function runInWorkspace<Result>(
  action: (workspace: Workspace) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'okolica-import-'));
  const cleanups: (() => Promise<void>)[] = [];
  try {
    return await action({
      createDirectory: () => mkdtemp(directory + path.sep),
      addCleanup: cleanup => cleanups.push(cleanup),
    });
  } finally {
    await Promise.allSettled(cleanups.map(cleanup => cleanup()));
    await rm(directory, {recursive: true});
  }
}
