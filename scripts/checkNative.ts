import {mkdir, rm} from 'node:fs/promises';

import {MUNICIPALITY_DIRECTORY} from '../dev/defaults';
import {
  APP_BUNDLE_DIRECTORY,
  writeMunicipalityBundle,
} from './municipality/writeMunicipalityBundle';
import {checkAutolinking, checkCodegen} from './native/checkNativeLibraries';
import {checkReleaseBundle} from './native/checkReleaseBundle';

const OUTPUT_DIRECTORY = 'build/native';

await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
await mkdir(OUTPUT_DIRECTORY, {recursive: true});
await writeMunicipalityBundle(MUNICIPALITY_DIRECTORY, APP_BUNDLE_DIRECTORY);

for (const platform of ['android', 'ios']) {
  console.log(`${platform} autolinking: ${checkAutolinking(platform)}`);
  console.log(
    `${platform} codegen: ${checkCodegen(platform, OUTPUT_DIRECTORY)}`,
  );
  console.log(
    `${platform} release bundle: ${checkReleaseBundle(platform, OUTPUT_DIRECTORY)}`,
  );
}
