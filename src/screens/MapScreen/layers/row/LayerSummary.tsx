import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Column, Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import type {LayerStatus} from '@/services/layers/layerStatus';
import type {WmsLayer} from '@okolica/core/wms/wmsLayer';

import {STATUS_DISPLAY} from '../statusDisplay';
import {useApplyLayerFix} from '../useApplyLayerFix';

interface LayerSummaryProps {
  layer: WmsLayer;
  /** `undefined` for a disabled layer. */
  status: LayerStatus | undefined;
  caption: string | undefined;
}

/** The title and status of a row. If the status has a fix, the whole block is its button. */
export function LayerSummary({layer, status, caption}: LayerSummaryProps) {
  const {t} = useTranslation();
  const applyFix = useApplyLayerFix();
  const display = status && {
    ...STATUS_DISPLAY[status],
    label: t(`layers.status.${status}`),
  };
  const fix = display?.fix;

  const title = (
    <AppText variant="rowTitle" numberOfLines={2}>
      {layer.title}
    </AppText>
  );
  const badge = display && (
    <Badge label={display.label} tone={display.tone} icon={display.icon} />
  );

  return (
    <Column $isFlexible>
      {fix ? (
        <Touchable
          aria-label={t('layers.fixLabel', {
            status: display.label,
            title: layer.title,
            fix: t(`layers.fix.${fix}`),
          })}
          onPress={() => applyFix(layer, fix)}>
          {title}
          <StatusLine $canWrap>
            {badge}
            <AppText variant="captionStrong" colorName="brand">
              {t(`layers.fix.${fix}`)}
            </AppText>
          </StatusLine>
        </Touchable>
      ) : (
        <>
          {title}
          {(badge ?? caption) && (
            <StatusLine>
              {badge}
              <Caption
                variant="caption"
                colorName="textMuted"
                numberOfLines={1}>
                {caption}
              </Caption>
            </StatusLine>
          )}
        </>
      )}
    </Column>
  );
}

const StatusLine = styled(Row)`
  min-height: 22px;
  margin-top: 2px;
  column-gap: 8px;
`;

const Caption = styled(AppText)`
  flex: 1;
`;
