import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

export class FakeWmsServer {
  url = '';
  static async start(_options: {municipalityDirectory: string; port: number}) {
    return new FakeWmsServer();
  }
  getCatalogue(): WmsLayer[] {
    return [];
  }
  reset(): void {}
  async close(): Promise<void> {}
}
