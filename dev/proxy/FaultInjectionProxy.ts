export class FaultInjectionProxy {
  url = '';
  static async start(_options: {serverUrl: string; port: number}) {
    return new FaultInjectionProxy();
  }
  reset(): void {}
  async close(): Promise<void> {}
}
