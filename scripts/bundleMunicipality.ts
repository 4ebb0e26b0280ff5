import {OperatorError, exitWithError} from '@okolica/server/OperatorError';

import {
  APP_BUNDLE_DIRECTORY,
  writeMunicipalityBundle,
} from './municipality/writeMunicipalityBundle';

async function main(): Promise<void> {
  const municipalityDirectory = process.env.MUNICIPALITY_DIRECTORY;
  if (!municipalityDirectory) {
    throw new OperatorError(
      'MUNICIPALITY_DIRECTORY is not set. Set it to the directory that holds municipality.json.',
    );
  }
  const {name} = await writeMunicipalityBundle(
    municipalityDirectory,
    APP_BUNDLE_DIRECTORY,
  );
  console.log(`Bundled ${name} in ${APP_BUNDLE_DIRECTORY}.`);
}

main().catch(exitWithError);
