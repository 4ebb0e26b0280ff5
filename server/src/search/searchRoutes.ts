export async function registerSearchRoutes(): Promise<void> {}
