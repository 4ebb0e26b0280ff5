import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE} from '@/constants/layout';

interface ReorderHandleProps {
  title: string;
  canMoveUp: boolean;
  canMoveDown: boolean;
  /** Called for the accessibility actions. A drag is reported by the enclosing grid. */
  onMove: (indexOffset: -1 | 1) => void;
}

export function ReorderHandle({
  title,
  canMoveUp,
  canMoveDown,
  onMove,
}: ReorderHandleProps) {
  const {t} = useTranslation();

  return (
    <Sortable.Handle>
      <TouchTarget
        accessible
        role="button"
        aria-label={t('layers.reorder', {title})}
        accessibilityActions={[
          ...(canMoveUp ? [{name: 'moveUp', label: t('layers.moveUp')}] : []),
          ...(canMoveDown
            ? [{name: 'moveDown', label: t('layers.moveDown')}]
            : []),
        ]}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }>
        <GripVertical size={20} color={color.textMuted} />
      </TouchTarget>
    </Sortable.Handle>
  );
}

const TouchTarget = styled.View`
  width: ${MIN_TOUCH_SIZE}px;
  height: 72px;
  padding-left: 4px;
  align-items: center;
  justify-content: center;
`;
