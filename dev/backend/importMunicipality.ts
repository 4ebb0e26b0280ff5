import type {Database} from '@okolica/server/database/database';

export async function importMunicipality(
  _database: Database,
  _municipalityDirectory: string,
): Promise<void> {}
