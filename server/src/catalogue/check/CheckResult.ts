export interface Outcome {
  status: 'ok' | 'warning' | 'failed' | 'skipped';
  detail?: string;
}

export interface CheckResult extends Outcome {
  check: string;
}

/** The check fails when `getOutcome` throws, and passes when it returns nothing. */
export async function runCheck(
  check: string,
  getOutcome: () => Promise<Outcome> | void,
): Promise<CheckResult> {
  try {
    return {check, status: 'ok', ...(await getOutcome())};
  } catch (error) {
    return {check, status: 'failed', detail: (error as Error).message};
  }
}
