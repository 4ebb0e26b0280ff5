import {doBoundsIntersect, getBounds} from '@okolica/core/geo/bounds';
import {useAtomValue} from 'jotai';
import MapIcon from 'lucide-react-native/icons/map';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {mapSheetAtom, viewportAtom} from '@/atoms/mapAtoms';
import {Chip} from '@/components/Chip';
import {useMapActions} from '@/hooks/useMapActions';
import {usePlatform} from '@/platform/PlatformContext';

/** The way back when the municipality, and the base map with it, has left the view. */
export function MunicipalityPill() {
  const {t} = useTranslation();
  const {boundary} = usePlatform().municipality;
  const municipalityBounds = useMemo(() => getBounds(boundary), [boundary]);
  const viewport = useAtomValue(viewportAtom);
  const sheet = useAtomValue(mapSheetAtom);
  const {moveCamera} = useMapActions();

  if (
    sheet ||
    !viewport ||
    doBoundsIntersect(viewport.bounds, municipalityBounds)
  ) {
    return null;
  }
  return (
    <Chip
      variant="floating"
      icon={MapIcon}
      iconColorName="brand"
      label={t('map.showMunicipality')}
      onPress={() => moveCamera('municipality')}
    />
  );
}
