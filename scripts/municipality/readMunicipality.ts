import {areaGeometrySchema} from '@okolica/core/geo/geometry';
import {
  type Municipality,
  municipalityDetailsSchema,
} from '@okolica/core/municipality';
import {OperatorError} from '@okolica/server/OperatorError';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {z} from 'zod';

const boundaryFileSchema = z.object({
  features: z.tuple([z.object({geometry: areaGeometrySchema})]),
});

async function readJsonFile<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    return schema.parse(
      JSON.parse(new TextDecoder().decode(await readFile(filePath))),
    );
  } catch (error) {
    const cause =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new OperatorError(`Cannot read ${filePath}: ${cause}`);
  }
}

export async function readMunicipality(
  municipalityDirectory: string,
): Promise<Municipality> {
  const details = await readJsonFile(
    path.join(municipalityDirectory, 'municipality.json'),
    municipalityDetailsSchema,
  );
  const {features} = await readJsonFile(
    path.join(municipalityDirectory, 'boundary.geojson'),
    boundaryFileSchema,
  );
  return {...details, boundary: features[0].geometry};
}
