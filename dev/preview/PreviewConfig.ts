export const PREVIEW_CONFIG_PATH = '/preview-config.json';

export interface PreviewConfig {
  /** The FaultInjectionProxy in front of the server. */
  apiUrl: string;
  /** The origin of the FakeWmsServer. */
  wmsUrl: string;
}
