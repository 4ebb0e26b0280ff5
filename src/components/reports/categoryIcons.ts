import type {ReportCategory} from '@okolica/core/reports/reportInput';
import type {LucideIcon} from 'lucide-react-native';
import Construction from 'lucide-react-native/icons/construction';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Trash from 'lucide-react-native/icons/trash';
import Trees from 'lucide-react-native/icons/trees';

export const REPORT_CATEGORY_ICONS: Record<ReportCategory, LucideIcon> = {
  lighting: Lightbulb,
  roads: Construction,
  greenery: Trees,
  waste: Trash,
  other: Ellipsis,
};
