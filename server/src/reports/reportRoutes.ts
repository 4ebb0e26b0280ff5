import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import type {ReportReceipt} from '@okolica/core/reports/reportInput';
import type {FastifyInstance} from 'fastify';

import type {RouteOptions} from '../http/RouteOptions';
import {parseReportRequest} from './parseReportRequest';
import {createRefusal} from './refusals';
import {saveReport} from './reportRepository';

export async function registerReportRoutes(
  app: FastifyInstance,
  {config, database}: RouteOptions,
): Promise<void> {
  await app.register(multipart);
  // The counters are in memory, so no client IP address is stored.
  await app.register(rateLimit, {
    max: config.reportRateLimitPerHour,
    timeWindow: '1 hour',
    errorResponseBuilder: () => createRefusal('rateLimited'),
  });

  app.post('/reports', async (request): Promise<ReportReceipt> => {
    const submission = await parseReportRequest(request);
    return {serverId: await saveReport(database, submission)};
  });
}
