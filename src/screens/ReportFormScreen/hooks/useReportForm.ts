import {zodResolver} from '@hookform/resolvers/zod';
import type {LatLon} from '@okolica/core/geo/geometry';
import {reportInputSchema} from '@okolica/core/reports/reportInput';
import {type UseFormReturn, useForm} from 'react-hook-form';

import {
  type CompleteReportContent,
  type Report,
  type ReportContent,
  reportContentSchema,
} from '@/services/reports/report';

const formSchema = reportContentSchema.pipe(
  reportContentSchema.extend(reportInputSchema.shape),
);

export type ReportForm = UseFormReturn<
  ReportContent,
  unknown,
  CompleteReportContent
>;

/** Starts from `report` when one is edited, and otherwise empty, with the pin at `point`. */
export function useReportForm(report?: Report, point?: LatLon): ReportForm {
  return useForm({
    resolver: zodResolver(formSchema),
    // The keyboard would cover a field with an earlier error.
    shouldFocusError: false,
    defaultValues: {
      category: report?.category ?? null,
      description: report?.description ?? '',
      location: report?.location ?? point ?? null,
      photoFileName: report?.photoFileName ?? null,
    },
  });
}
