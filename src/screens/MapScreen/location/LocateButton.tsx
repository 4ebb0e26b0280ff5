import {useAtom, useAtomValue} from 'jotai';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {isFollowingLocationAtom, mapSheetAtom} from '@/atoms/mapAtoms';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/Stack';
import {useObservable} from '@/hooks/useObservable';
import {useServices} from '@/hooks/useServices';
import {canReceiveFixes} from '@/services/location/LocationState';

import {LocationProblemSheet} from './LocationProblemSheet';
import {LocationStatusChip} from './LocationStatusChip';
import {useFollowCamera} from './useFollowCamera';

export function LocateButton() {
  const {t} = useTranslation();
  const {location} = useServices();
  const state = useObservable(location.state);
  const sheet = useAtomValue(mapSheetAtom);
  const [isFollowing, setIsFollowing] = useAtom(isFollowingLocationAtom);
  const [isProblemOpen, setIsProblemOpen] = useState(false);
  useFollowCamera(state.fix);

  const isCentered = isFollowing && state.fix !== null;
  const isUnavailable = !canReceiveFixes(state) && state.status !== 'notAsked';
  const idleIcon = isUnavailable ? LocateOff : Locate;

  async function handlePress() {
    if (!canReceiveFixes(state)) {
      setIsProblemOpen(!canReceiveFixes(await location.requestPermission()));
    }
    setIsFollowing(true);
  }

  return (
    <>
      <Row $gap={8} pointerEvents="box-none">
        {isFollowing && !sheet && (
          <LocationStatusChip
            state={state}
            onProblemPress={() => setIsProblemOpen(true)}
          />
        )}
        <IconButton
          variant="floating"
          icon={isCentered ? LocateFixed : idleIcon}
          colorName={isCentered ? 'brand' : 'textPrimary'}
          label={isCentered ? t('location.following') : t('location.locate')}
          onPress={() => void handlePress()}
        />
      </Row>
      {isProblemOpen && (
        <LocationProblemSheet
          onDecline={() => setIsFollowing(false)}
          onClose={() => setIsProblemOpen(false)}
        />
      )}
    </>
  );
}
