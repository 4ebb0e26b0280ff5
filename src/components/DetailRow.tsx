import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {MIN_TOUCH_SIZE} from '@/constants/layout';
import {useToast} from '@/hooks/useToast';
import {usePlatform} from '@/platform/PlatformContext';

import {AppText} from './AppText';
import {Column} from './Stack';
import {Touchable} from './Touchable';

/** At the default text size. In a narrower window two columns would break words and identifiers. */
const MIN_TWO_COLUMN_WIDTH = 350;

interface DetailRowProps {
  label: string;
  value: string;
  isCopyable?: boolean;
  /** Shows the value as a link. */
  onPress?: () => void;
}

export function DetailRow({
  label,
  value,
  isCopyable = false,
  onPress,
}: DetailRowProps) {
  const {t} = useTranslation();
  const {clipboard} = usePlatform();
  const showToast = useToast();
  const {width, fontScale} = useWindowDimensions();
  const isStacked = width / fontScale < MIN_TWO_COLUMN_WIDTH;

  function handleCopy() {
    clipboard.setText(value);
    showToast(t('common.copied'));
  }

  return (
    <Container>
      {!isStacked && (
        <LabelColumn variant="bodySmall" colorName="textMuted">
          {label}
        </LabelColumn>
      )}
      <Column $isFlexible>
        {isStacked && (
          <LabelLine variant="caption" colorName="textMuted">
            {label}
          </LabelLine>
        )}
        {onPress ? (
          <Touchable role="link" onPress={onPress}>
            <Cell variant="bodySmall" colorName="brand">
              {value}
            </Cell>
          </Touchable>
        ) : (
          <Cell variant="bodySmall">{value}</Cell>
        )}
      </Column>
      {isCopyable && (
        <CopyButton aria-label={t('common.copy', {label})} onPress={handleCopy}>
          <Copy size={18} color={color.textMuted} />
        </CopyButton>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  border-bottom-width: 1px;
  border-bottom-color: ${color.divider};
`;

const Cell = styled(AppText)`
  padding: 11px 0;
`;

const LabelColumn = styled(Cell)`
  width: 38%;
  padding-right: 6px;
`;

const LabelLine = styled(AppText)`
  margin: 8px 0 -11px;
`;

const CopyButton = styled(Touchable)`
  width: ${MIN_TOUCH_SIZE}px;
  margin: 0 -12px 0 -8px;
  align-items: center;
  justify-content: center;
`;
