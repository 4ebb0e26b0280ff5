import type {Place} from '@okolica/core/places/place';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {RatingStars} from '@/components/RatingStars';
import {Column, Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {color} from '@/constants/color';
import {PLACE_ICONS} from '@/constants/placeIcons';
import {useDescribeGeometry} from '@/hooks/useDescribeGeometry';
import {useFormatters} from '@/hooks/useFormatters';
import {useMapActions} from '@/hooks/useMapActions';
import {getPlaceTarget} from '@/map/placeShapes';

import {PlaceRowActions} from './PlaceRowActions';

const TILE_SIZE = 40;
const TILE_GAP = 12;

interface PlaceRowProps {
  place: Place;
  onDelete: () => void;
}

export function PlaceRow({place, onDelete}: PlaceRowProps) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {showOnMap} = useMapActions();
  const describeGeometry = useDescribeGeometry();
  const details = [
    t(`places.categories.${place.category}`),
    place.geometry && describeGeometry(place.geometry).value,
    formatDate(place.createdAt),
  ];

  return (
    <Container>
      <Summary
        accessibilityHint={t('places.showOnMap')}
        onPress={() =>
          showOnMap({type: 'place', placeId: place.id}, getPlaceTarget(place))
        }>
        <IconTile
          tone="place"
          size={TILE_SIZE}
          icon={PLACE_ICONS[place.category]}
        />
        <Column $gap={2} $isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {place.name}
          </AppText>
          <AppText variant="caption" colorName="textMuted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {place.note !== '' && (
            <AppText
              variant="bodySmall"
              colorName="textSecondary"
              numberOfLines={2}>
              {place.note}
            </AppText>
          )}
        </Column>
        <ChevronRight size={20} color={color.textMuted} />
      </Summary>
      <Footer>
        {place.rating === null ? (
          <AppText variant="caption" colorName="textMuted">
            {t('places.noRating')}
          </AppText>
        ) : (
          <RatingStars rating={place.rating} />
        )}
        <PlaceRowActions place={place} onDelete={onDelete} />
      </Footer>
    </Container>
  );
}

const Container = styled.View`
  padding-bottom: 8px;
  border-bottom-width: 1px;
  border-bottom-color: ${color.divider};
`;

const Summary = styled(Touchable)`
  padding: 12px 0 4px;
  flex-direction: row;
  gap: ${TILE_GAP}px;
`;

const Footer = styled(Row)`
  margin: 0 -4px 0 ${TILE_SIZE + TILE_GAP}px;
  justify-content: space-between;
`;
