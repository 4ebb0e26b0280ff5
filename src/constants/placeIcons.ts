import type {PlaceCategory} from '@okolica/core/places/place';
import type {LucideIcon} from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Binoculars from 'lucide-react-native/icons/binoculars';
import Drama from 'lucide-react-native/icons/drama';
import Star from 'lucide-react-native/icons/star';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import Volleyball from 'lucide-react-native/icons/volleyball';

/** The map's markers, drawn in scripts/municipality/spriteImages.ts, carry the same icons. */
export const PLACE_ICONS: Record<PlaceCategory, LucideIcon> = {
  nature: Trees,
  food: Utensils,
  culture: Drama,
  sport: Volleyball,
  children: Baby,
  viewpoint: Binoculars,
  other: Star,
};
