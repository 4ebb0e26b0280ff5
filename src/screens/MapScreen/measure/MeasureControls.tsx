import {useAtom} from 'jotai';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useTranslation} from 'react-i18next';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Chip} from '@/components/Chip';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/Stack';

import {vertexHistoryAtom, verticesAtom} from './measureAtoms';

/** In a narrower window the controls fit beside the readout only without their labels. */
const MIN_WIDTH_FOR_LABELS = 375;

export function MeasureControls() {
  const {t} = useTranslation();
  const [history, setHistory] = useAtom(vertexHistoryAtom);
  const [vertices, setVertices] = useAtom(verticesAtom);
  const hasLabels = useSafeAreaFrame().width >= MIN_WIDTH_FOR_LABELS;

  const controls = [
    {
      icon: Undo2,
      label: t('measure.undo'),
      isDisabled: history.length === 0,
      onPress: () => setHistory(history.slice(1)),
    },
    {
      icon: Eraser,
      label: t('measure.clear'),
      isDisabled: vertices.length === 0,
      onPress: () => setVertices([]),
    },
  ];

  return (
    <Row $gap={hasLabels ? 8 : 0}>
      {controls.map(control =>
        hasLabels ? (
          <Chip key={control.label} {...control} />
        ) : (
          <IconButton key={control.label} variant="filled" {...control} />
        ),
      )}
    </Row>
  );
}
