import {MAX_POINT_ACCURACY_M} from '@okolica/core/routes/route';

import {useFormatters} from '@/hooks/useFormatters';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';

/** The latest fix, judged by the recorder's accuracy filter. Without a fix the signal is neither usable nor weak. */
export function useGpsSignal() {
  const {formatQuantity} = useFormatters();
  const {fix, isApproximate} = useObservable(useServices().location.state);
  const hasPreciseFix = fix !== null && !isApproximate;

  return {
    isUsable: hasPreciseFix && fix.accuracyM <= MAX_POINT_ACCURACY_M,
    isWeak: hasPreciseFix && fix.accuracyM > MAX_POINT_ACCURACY_M,
    accuracyText: fix ? `±${formatQuantity(fix.accuracyM, 'm')}` : '–',
  };
}
