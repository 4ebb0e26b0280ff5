import type {CoordinatePair} from '@okolica/core/coordinates/coordinatePair';
import {parseCoordinatePair} from '@okolica/core/coordinates/parseCoordinatePair';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Chip} from '@/components/Chip';
import {Row} from '@/components/Stack';
import {useToast} from '@/hooks/useToast';
import {usePlatform} from '@/platform/PlatformContext';

interface PasteChipProps {
  onPastePair: (pair: CoordinatePair) => void;
}

export function PasteChip({onPastePair}: PasteChipProps) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const showToast = useToast();

  async function pastePair() {
    Keyboard.dismiss();
    const pair = await clipboard
      .getText()
      .then(parseCoordinatePair, () => null);
    if (pair) {
      onPastePair(pair);
    } else {
      showToast(t('coordinates.noPairInClipboard'), 'error');
    }
  }

  return (
    <Row>
      <Chip
        icon={ClipboardPaste}
        label={t('coordinates.paste')}
        onPress={() => void pastePair()}
      />
    </Row>
  );
}
