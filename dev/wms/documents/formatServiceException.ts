import {escapeUTF8} from 'entities';

export function formatServiceException(message: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<ServiceExceptionReport version="1.3.0" xmlns="http://www.opengis.net/ogc">
  <ServiceException>${escapeUTF8(message)}</ServiceException>
</ServiceExceptionReport>`;
}
