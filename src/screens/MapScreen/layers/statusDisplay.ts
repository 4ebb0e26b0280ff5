import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import GridX from 'lucide-react-native/icons/grid-2x2-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Layers from 'lucide-react-native/icons/layers-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';

import type {Tone} from '@/constants/color';
import type {LayerStatus} from '@/services/layers/layerStatus';

export type LayerFix =
  'zoomIn' | 'zoomOut' | 'restoreOpacity' | 'moveToTop' | 'retry';

export const STATUS_DISPLAY: Record<
  LayerStatus,
  {icon: LucideIcon; tone: Tone; fix?: LayerFix}
> = {
  loading: {icon: Hourglass, tone: 'neutral'},
  visible: {icon: Eye, tone: 'success'},
  belowMinZoom: {icon: ZoomIn, tone: 'warning', fix: 'zoomIn'},
  aboveMaxZoom: {icon: ZoomOut, tone: 'warning', fix: 'zoomOut'},
  transparent: {icon: EyeOff, tone: 'warning', fix: 'restoreOpacity'},
  covered: {icon: Layers, tone: 'warning', fix: 'moveToTop'},
  tilesMissing: {icon: GridX, tone: 'warning', fix: 'retry'},
  notResponding: {icon: TriangleAlert, tone: 'danger', fix: 'retry'},
  offline: {icon: WifiOff, tone: 'neutral'},
};
