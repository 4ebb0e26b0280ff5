import type {FakeHttp, FakeRequest, FakeResponse} from './FakeHttp';

/** `dropResponse` stores the report and loses the answer. Any other fault is sent in place of storing it. */
type ReportFault = FakeResponse | 'dropResponse';

/** `POST /reports` in memory, idempotent like the real server. */
export class FakeReportServer {
  fault: ReportFault | null = null;
  /** The form fields and server id of each stored report, by idempotency key. */
  readonly reports = new Map<string, {serverId: string}>();
  /** The idempotency key of every upload, in order. */
  readonly uploadedKeys: string[] = [];

  constructor(http: FakeHttp) {
    http.setHandler('/reports', request => this.handleRequest(request));
  }

  private handleRequest({headers, body}: FakeRequest): FakeResponse {
    const key = String(headers.get('Idempotency-Key'));
    this.uploadedKeys.push(key);
    if (this.fault && this.fault !== 'dropResponse') {
      return this.fault;
    }

    const serverId =
      this.reports.get(key)?.serverId ?? `r-${this.reports.size + 1}`;
    this.reports.set(key, {...Object.fromEntries(body as FormData), serverId});
    return this.fault ? 'networkError' : {data: {serverId}};
  }
}
