import type {LabeledFeature} from '@okolica/core/wms/featureInfo/labelFeatures';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {DetailRow} from '@/components/DetailRow';
import {Column} from '@/components/Stack';
import {useOpenUrl} from '@/hooks/useOpenUrl';

/** Values come from third parties, so no other scheme may reach the system. */
const WEB_URL_PATTERN = /^https?:\/\/\S+$/i;

export function FeatureList({features}: {features: LabeledFeature[]}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();

  return features.map((feature, featureIndex) => (
    <Column key={featureIndex}>
      {features.length > 1 && (
        <Caption variant="captionStrong" colorName="textSecondary">
          {t('identify.featureNumber', {
            number: featureIndex + 1,
            total: features.length,
          })}
        </Caption>
      )}
      {feature.map(({label, value}, rowIndex) => (
        <DetailRow
          key={rowIndex}
          label={label}
          value={value}
          onPress={
            WEB_URL_PATTERN.test(value) ? () => openUrl(value) : undefined
          }
        />
      ))}
    </Column>
  ));
}

const Caption = styled(AppText)`
  margin-top: 12px;
`;
