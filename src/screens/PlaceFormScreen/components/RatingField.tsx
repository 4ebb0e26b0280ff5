import {PLACE_RATINGS} from '@okolica/core/places/place';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';

import {FormField} from '@/components/FormField';
import {IconButton} from '@/components/IconButton';
import {RatingStar} from '@/components/RatingStars';
import {Row} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';
import {MIN_TOUCH_SIZE} from '@/constants/layout';

interface RatingFieldProps {
  value: number | null;
  onChange: (rating: number | null) => void;
}

export function RatingField({value, onChange}: RatingFieldProps) {
  const {t} = useTranslation();
  const label = t('places.form.rating');

  return (
    <FormField label={label} isOptional>
      <Row>
        <Row role="radiogroup" aria-label={label}>
          {PLACE_RATINGS.map(rating => (
            <StarButton
              key={rating}
              role="radio"
              aria-label={t('places.ratingValue', {rating})}
              aria-checked={rating === value}
              onPress={() => onChange(rating)}>
              <RatingStar size={32} isFilled={rating <= (value ?? 0)} />
            </StarButton>
          ))}
        </Row>
        {value !== null && (
          <IconButton
            variant="filled"
            icon={X}
            label={t('places.form.clearRating')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FormField>
  );
}

const StarButton = styled(Touchable)`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;
