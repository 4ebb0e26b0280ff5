import {useQuery} from '@tanstack/react-query';

import {type FeatureQuery, fetchFeatureInfo} from '@/api/fetchFeatureInfo';
import {useServices} from '@/hooks/useServices';

export function useFeatureInfo(query: FeatureQuery) {
  const {apiClient} = useServices();

  return useQuery({
    queryKey: ['featureInfo', query],
    queryFn: ({signal}) => fetchFeatureInfo(apiClient, query, signal),
    // Only a failed query is repeated on reconnection and on return to the foreground.
    staleTime: Infinity,
    gcTime: 0,
  });
}
