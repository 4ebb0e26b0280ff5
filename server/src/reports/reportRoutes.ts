export async function registerReportRoutes(): Promise<void> {}
