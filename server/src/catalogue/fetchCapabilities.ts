import {buildWmsUrl} from '@okolica/core/wms/getMapUrl';
import {DEFAULT_WMS_VERSION} from '@okolica/core/wms/wmsLayer';

import {OperatorError} from '../OperatorError';
import {type Capabilities, parseCapabilities} from './parseCapabilities';
import {requestText} from './requestService';

/** A service that lacks `version` answers in the nearest one that it has. */
export async function fetchCapabilities(
  serviceUrl: string,
  version = DEFAULT_WMS_VERSION,
): Promise<Capabilities> {
  const url = buildWmsUrl(serviceUrl, {
    SERVICE: 'WMS',
    REQUEST: 'GetCapabilities',
    VERSION: version,
  });
  try {
    return parseCapabilities(await requestText(url));
  } catch (error) {
    throw new OperatorError(`${(error as Error).message} (${url})`);
  }
}
