import {findDescendants, getText, parseXml} from './markup';

/** Throws the message of a ServiceExceptionReport, which services send with status 200. */
export function assertNoServiceException(body: string): void {
  const [exception] = findDescendants(parseXml(body), 'ServiceException');
  if (exception) {
    const parts = [
      'Service exception',
      exception.attribs.code,
      getText(exception),
    ];
    throw new Error(parts.filter(Boolean).join(': '));
  }
}
