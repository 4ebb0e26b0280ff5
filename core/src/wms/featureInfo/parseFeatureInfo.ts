import {assertNoServiceException} from '../serviceException';
import type {FeatureAttributes} from './FeatureAttributes';
import {parseHtmlFeatures} from './parseHtmlFeatures';
import {parseJsonFeatures} from './parseJsonFeatures';
import {parseXmlFeatures} from './parseXmlFeatures';

/** Reads the response to a request for `infoFormat`. Throws for a service exception or a malformed `body`. */
export function parseFeatureInfo(
  body: string,
  infoFormat: string,
): FeatureAttributes[] {
  if (body.trim() === '') {
    return [];
  }
  if (infoFormat.includes('html')) {
    const features = parseHtmlFeatures(body);
    // A national service joins the pages of local ones, of which only some may have failed.
    if (features.length === 0) {
      assertNoServiceException(body);
    }
    return features;
  }
  assertNoServiceException(body);
  return infoFormat.includes('json')
    ? parseJsonFeatures(body)
    : parseXmlFeatures(body);
}
