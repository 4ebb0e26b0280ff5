import type {WmsLayer} from '@okolica/core/wms/wmsLayer';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Column, Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import type {LayerStatus} from '@/services/layers/layerStatus';

import {STATUS_DISPLAY} from '../statusDisplay';
import {useApplyLayerFix} from '../useApplyLayerFix';

interface LayerSummaryProps {
  layer: WmsLayer;
  /** `undefined` for a disabled layer. */
  status: LayerStatus | undefined;
}

/** The title of a row over its status or description. If the status has a fix, the whole block is its button. */
export function LayerSummary({layer, status}: LayerSummaryProps) {
  const {t} = useTranslation();
  const applyFix = useApplyLayerFix();
  const title = (
    <AppText variant="rowTitle" numberOfLines={2}>
      {layer.title}
    </AppText>
  );

  if (!status) {
    return (
      <Column $isFlexible>
        {title}
        {layer.description && (
          <SecondLine>
            <Description
              variant="caption"
              colorName="textMuted"
              numberOfLines={1}>
              {layer.description}
            </Description>
          </SecondLine>
        )}
      </Column>
    );
  }

  const {icon, tone, fix} = STATUS_DISPLAY[status];
  const statusText = t(`layers.status.${status}`);
  const fixText = fix && t(`layers.fix.${fix}`);
  const content = (
    <>
      {title}
      <SecondLine $canWrap>
        <Badge label={statusText} tone={tone} icon={icon} />
        {fixText && (
          <AppText variant="captionStrong" colorName="brand">
            {fixText}
          </AppText>
        )}
      </SecondLine>
    </>
  );

  return (
    <Column $isFlexible aria-live="polite">
      {fix ? (
        <Touchable
          aria-label={t('layers.fixLabel', {
            status: statusText,
            title: layer.title,
            fix: fixText,
          })}
          onPress={() => applyFix(layer, fix)}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </Column>
  );
}

/** As tall as a badge, so that a toggle does not move the rows below. */
const SecondLine = styled(Row)`
  min-height: 22px;
  margin-top: 2px;
  column-gap: 8px;
`;

const Description = styled(AppText)`
  flex: 1;
`;
