import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {Chip} from '@/components/Chip';
import {Row} from '@/components/Stack';
import {toneColors} from '@/constants/color';
import {useMapActions} from '@/hooks/useMapActions';
import type {LayerStatus} from '@/services/layers/layerStatus';

import {CatalogueFailurePill} from './catalogue/CatalogueFailurePill';
import {STATUS_DISPLAY} from './statusDisplay';
import {useApplyLayerFix} from './useApplyLayerFix';
import {useEnabledLayers} from './useEnabledLayers';

const STATUSES_BY_URGENCY: LayerStatus[] = [
  'notResponding',
  'tilesMissing',
  'belowMinZoom',
  'aboveMaxZoom',
  'covered',
  'transparent',
  'offline',
  'loading',
];

/** Names the enabled layer that most needs attention, and counts the others. */
export function LayerStatusPill() {
  const {t} = useTranslation();
  const enabledLayers = useEnabledLayers();
  const {openSheet} = useMapActions();
  const applyFix = useApplyLayerFix();
  const [mostUrgent, ...others] = STATUSES_BY_URGENCY.flatMap(status =>
    enabledLayers.filter(enabledLayer => enabledLayer.status === status),
  );

  if (!mostUrgent) {
    return <CatalogueFailurePill />;
  }

  const {layer, status} = mostUrgent;
  const {icon, tone, fix} = STATUS_DISPLAY[status];
  const texts = {status: t(`layers.status.${status}`), title: layer.title};
  const fixText = fix && t(`layers.fix.${fix}`);
  const openLayersSheet = () => openSheet({type: 'layers'});

  return (
    <Container $gap={8} pointerEvents="box-none" aria-live="polite">
      <StatusChip
        variant="floating"
        icon={icon}
        iconColorName={toneColors[tone].foreground}
        label={t('layers.pill.label', texts)}
        actionLabel={fixText}
        aria-label={fixText && t('layers.fixLabel', {...texts, fix: fixText})}
        onPress={fix ? () => applyFix(layer, fix) : openLayersSheet}
      />
      {others.length > 0 && (
        <Chip
          variant="floating"
          label={`+${others.length}`}
          aria-label={t('layers.pill.more', {total: others.length})}
          onPress={openLayersSheet}
        />
      )}
    </Container>
  );
}

const Container = styled(Row)`
  max-width: 100%;
`;

const StatusChip = styled(Chip)`
  flex-shrink: 1;
`;
