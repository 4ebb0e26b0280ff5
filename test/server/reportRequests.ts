import type {ReportSubmission} from '@okolica/server/reports/reportRepository';
import type {FastifyInstance, InjectOptions} from 'fastify';
import sharp, {type Sharp} from 'sharp';

/** A Buffer becomes a file part; `undefined` omits the field. */
type FormFields = Record<string, string | Buffer | undefined>;

const DESCRIPTION = 'Nie świeci latarnia przy przejściu.';

export function buildReportForm(overrides: FormFields = {}): FormData {
  const fields: FormFields = {
    category: 'lighting',
    description: DESCRIPTION,
    lat: '52.1',
    lon: '21',
    ...overrides,
  };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') {
      form.append(name, value);
    } else if (value) {
      form.append(name, new Blob([new Uint8Array(value)]), 'photo.jpg');
    }
  }
  return form;
}

export function injectReport(
  app: FastifyInstance,
  fields: FormFields = {},
  options: InjectOptions = {},
) {
  return app.inject({
    method: 'POST',
    url: '/reports',
    payload: buildReportForm(fields),
    ...options,
    headers: {'accept-language': 'en', ...options.headers},
  });
}

export function buildSubmission(
  overrides: Partial<ReportSubmission> = {},
): ReportSubmission {
  return {
    idempotencyKey: null,
    category: 'lighting',
    description: DESCRIPTION,
    location: {lat: 52.1, lon: 21},
    photo: null,
    ...overrides,
  };
}

export function createImage(width: number, height: number): Sharp {
  return sharp({create: {width, height, channels: 3, background: 'teal'}});
}
