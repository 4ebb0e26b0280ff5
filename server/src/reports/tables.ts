import type {ReportCategory} from '@okolica/core/reports/reportInput';
import type {Generated} from 'kysely';

interface ReportsTable {
  id: Generated<number>;
  idempotency_key: string | null;
  category: ReportCategory;
  description: string;
  location: string;
  photo: Buffer | null;
  received_at: Generated<Date>;
  updated_at: Generated<Date>;
}

/** A row of the `staff_reports` view, without its `photo` and `location` columns. */
export interface StaffReport {
  id: number;
  server_id: string;
  received_at: Date;
  updated_at: Date;
  category: ReportCategory;
  description: string;
  nearest_address: string | null;
  plot_id: string | null;
  is_inside_boundary: boolean | null;
  lat: number;
  lon: number;
  cs92_x: number | null;
  cs92_y: number | null;
  has_photo: boolean;
}

/** The columns of the view that an export holds, in its order. */
export const REPORT_DETAIL_COLUMNS = [
  'server_id',
  'received_at',
  'updated_at',
  'category',
  'description',
  'nearest_address',
  'plot_id',
  'is_inside_boundary',
  'lat',
  'lon',
  'cs92_x',
  'cs92_y',
] as const;

export interface ReportTables {
  reports: ReportsTable;
  staff_reports: StaffReport;
}
