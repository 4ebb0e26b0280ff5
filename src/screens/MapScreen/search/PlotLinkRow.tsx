import {parsePlotId} from '@okolica/core/search/plotId';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '@/components/DetailRow';
import {useMapActions} from '@/hooks/useMapActions';
import {useServices} from '@/hooks/useServices';
import {useToast} from '@/hooks/useToast';
import {getSearchItemTarget} from '@/map/getSearchItemTarget';

/** Opens the sheet of the plot that contains an address. */
export function PlotLinkRow({plotId}: {plotId: string}) {
  const {t} = useTranslation();
  const {search} = useServices();
  const {openSheet} = useMapActions();
  const showToast = useToast();
  const {mutate: findPlot, isPending} = useMutation({
    mutationFn: search.findPlot,
    networkMode: 'always',
  });
  const idParts = parsePlotId(plotId);
  const plotName = idParts
    ? t('search.details.plotLink', {
        number: idParts.plotNumber,
        precinct: Number(idParts.precinctNumber),
      })
    : plotId;

  function handlePress() {
    // Callbacks given to this call do not run after the sheet has closed.
    findPlot(plotId, {
      onSuccess: item =>
        openSheet({type: 'searchResult', item}, getSearchItemTarget(item)),
      onError: () => showToast(t('search.details.plotUnavailable'), 'error'),
    });
  }

  return (
    <DetailRow
      label={t('search.details.plot')}
      value={isPending ? `${t('common.loading')}…` : plotName}
      onPress={handlePress}
    />
  );
}
