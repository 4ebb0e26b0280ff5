import {exitWithError} from '@okolica/server/OperatorError';

import {
  APP_BUNDLE_DIRECTORY,
  writeMunicipalityBundle,
} from './municipality/writeMunicipalityBundle';
import {readReleaseConfig} from './release/readReleaseConfig';

/** Gradle and Xcode run this before a release build, so that it never ships the bundle left by `npm run dev`. */
async function main(): Promise<void> {
  const config = await readReleaseConfig(process.env.ENVFILE ?? '.env');
  const {name} = await writeMunicipalityBundle(
    config.MUNICIPALITY_DIRECTORY,
    APP_BUNDLE_DIRECTORY,
  );
  console.log(
    `Building the release for ${name} with API_URL ${config.API_URL}.`,
  );
}

main().catch(exitWithError);
