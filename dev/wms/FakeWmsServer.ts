import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import {FeatureStore} from './FeatureStore';
import {LayerHost, type WmsRequest} from './LayerHost';
import {Throttle, type ThrottleOptions} from './Throttle';
import {buildCatalogueEntry} from './buildCatalogueEntry';
import {type LayerFault, WMS_FAULTS, type WmsFault} from './faults';
import {createHttpServer, listenOnLoopback} from './httpServer';
import {THEMES} from './themes/themes';

interface StartOptions {
  municipalityDirectory: string;
  /** Port of the HTTP controls. The layers take the ports after it, or free ports when it is 0. */
  port: number;
}

const faultChangeSchema = z.object({fault: z.enum(WMS_FAULTS)});

/**
 * Serves each thematic layer of a municipality as a WMS service. Every layer has
 * its own origin, because a browser opens at most six connections per origin.
 */
export class FakeWmsServer {
  /** Origin of the HTTP controls: `GET /layers` and `PUT /layers/:id` with `{fault}`. */
  url = '';
  /** The WMS requests since the last `reset`, in order of arrival. */
  readonly requests: WmsRequest[] = [];

  private readonly hosts: LayerHost[] = [];
  private readonly controlServer = this.createControlServer();

  static async start({
    municipalityDirectory,
    port,
  }: StartOptions): Promise<FakeWmsServer> {
    const server = new FakeWmsServer();
    const featureStore = new FeatureStore(municipalityDirectory);
    try {
      server.url = await listenOnLoopback(server.controlServer, port);
      for (const [index, theme] of THEMES.entries()) {
        if (featureStore.hasLayer(theme.entry.id)) {
          const host = new LayerHost(theme, featureStore, server.requests);
          server.hosts.push(host);
          await host.listen(port === 0 ? 0 : port + 1 + index);
        }
      }
    } catch (error) {
      await server.close();
      throw error;
    }
    return server;
  }

  getCatalogue(): WmsLayer[] {
    return this.hosts.map(host => buildCatalogueEntry(host.theme, host.origin));
  }

  getCatalogueEntry(layerId: string): WmsLayer {
    const host = this.getHost(layerId);
    return buildCatalogueEntry(host.theme, host.origin);
  }

  /** The fault applies to every WMS operation of the layer, but not to its thumbnail. */
  setFault(layerId: string, fault: WmsFault): void {
    this.getHost(layerId).setFault(fault);
  }

  /** Throttles each layer's host separately. */
  setThrottle(options: ThrottleOptions): void {
    for (const host of this.hosts) {
      host.throttle = new Throttle(options);
    }
  }

  /** Clears the faults, the throttle and the request log. */
  reset(): void {
    this.requests.length = 0;
    for (const host of this.hosts) {
      host.setFault('none');
      host.throttle = undefined;
    }
  }

  async close(): Promise<void> {
    await Promise.all(this.hosts.map(host => host.close()));
    await this.controlServer.close();
  }

  private getHost(layerId: string): LayerHost {
    const host = this.hosts.find(({theme}) => theme.entry.id === layerId);
    if (!host) {
      throw new Error(`FakeWmsServer has no layer with id "${layerId}"`);
    }
    return host;
  }

  private getLayerFaults(): LayerFault[] {
    return this.hosts.map(({theme: {entry}, fault}) => ({
      id: entry.id,
      title: entry.title,
      fault,
    }));
  }

  private createControlServer(): FastifyInstance {
    return createHttpServer()
      .get('/layers', () => this.getLayerFaults())
      .put<{Params: {id: string}}>('/layers/:id', ({params, body}) => {
        this.setFault(params.id, faultChangeSchema.parse(body).fault);
        return this.getLayerFaults();
      });
  }
}
