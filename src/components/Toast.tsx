import {useAtom} from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import {toastAtom} from '@/atoms/toastAtom';
import {color} from '@/constants/color';
import {MAP_PADDING, radius} from '@/constants/layout';

import {AppText} from './AppText';

const KINDS = {
  success: {icon: CircleCheck, durationMs: 2500},
  error: {icon: CircleAlert, durationMs: 6000},
};

/** Clears a screen's footer and the map's toolbar. */
const BOTTOM_OFFSET = 92;

export function Toast() {
  const [toast, setToast] = useAtom(toastAtom);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    if (toast.kind === 'error') {
      // An open keyboard would cover the toast.
      Keyboard.dismiss();
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => setToast(null),
      KINDS[toast.kind].durationMs,
    );
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  if (!toast) {
    return null;
  }
  const Icon = KINDS[toast.kind].icon;

  return (
    <Overlay
      pointerEvents="none"
      style={{bottom: insets.bottom + BOTTOM_OFFSET}}>
      <Bubble role="status">
        <Icon size={18} color={color.surface} />
        <Message variant="chip" colorName="surface">
          {toast.text}
        </Message>
      </Bubble>
    </Overlay>
  );
}

const Overlay = styled.View`
  position: absolute;
  right: ${MAP_PADDING}px;
  left: ${MAP_PADDING}px;
  align-items: center;
`;

const Bubble = styled.View`
  max-width: 100%;
  padding: 12px 16px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  border-radius: ${radius.control}px;
  background-color: ${color.textPrimary};
`;

const Message = styled(AppText)`
  flex-shrink: 1;
`;
