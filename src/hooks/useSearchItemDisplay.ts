import {parsePlotId} from '@okolica/core/search/plotId';
import type {SearchItem, SearchKind} from '@okolica/core/search/searchItem';
import type {TFunction} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Bus from 'lucide-react-native/icons/bus';
import Drama from 'lucide-react-native/icons/drama';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Landmark from 'lucide-react-native/icons/landmark';
import Shield from 'lucide-react-native/icons/shield';
import Volleyball from 'lucide-react-native/icons/volleyball';
import {useTranslation} from 'react-i18next';

import type {Tone} from '@/constants/color';

const KIND_STYLES: Record<SearchKind, {icon: LucideIcon; tone: Tone}> = {
  poi: {icon: Building2, tone: 'success'},
  plot: {icon: LandPlot, tone: 'brand'},
  address: {icon: House, tone: 'brand'},
};

const CATEGORY_ICONS = new Map<string | undefined, LucideIcon>([
  ['office', Landmark],
  ['education', GraduationCap],
  ['health', HeartPulse],
  ['culture', Drama],
  ['safety', Shield],
  ['sport', Volleyball],
  ['transport', Bus],
]);

/** A district or locality, or for a plot "Obręb 7, Zarzecze". */
function getAreaName({id, subtitle}: SearchItem, t: TFunction): string {
  const plotId = parsePlotId(id);
  if (!plotId) {
    return subtitle;
  }
  const precinct = t('search.precinct', {
    number: Number(plotId.precinctNumber),
  });
  const hasPrecinctName = !/^\d*$/.test(subtitle);
  return hasPrecinctName ? `${precinct}, ${subtitle}` : precinct;
}

/** What an item's row in the results and its sheet have in common. */
export function useSearchItemDisplay(item: SearchItem) {
  const {t} = useTranslation();
  const {icon, tone} = KIND_STYLES[item.kind];

  return {
    icon: CATEGORY_ICONS.get(item.category) ?? icon,
    tone,
    kindLabel: t(`search.kinds.${item.kind}`),
    areaName: getAreaName(item, t),
  };
}
