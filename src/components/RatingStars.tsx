import {PLACE_RATINGS} from '@okolica/core/places/place';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';

import {color} from '@/constants/color';

import {Row} from './Stack';

export function RatingStar({
  isFilled,
  size,
}: {
  isFilled: boolean;
  size: number;
}) {
  return (
    <Star
      size={size}
      strokeWidth={1.5}
      color={isFilled ? color.rating : color.textMuted}
      fill={isFilled ? color.rating : 'none'}
    />
  );
}

export function RatingStars({rating}: {rating: number}) {
  const {t} = useTranslation();

  return (
    <Row
      accessible
      role="img"
      aria-label={t('places.ratingValue', {rating})}
      $gap={2}>
      {PLACE_RATINGS.map(value => (
        <RatingStar key={value} size={15} isFilled={value <= rating} />
      ))}
    </Row>
  );
}
