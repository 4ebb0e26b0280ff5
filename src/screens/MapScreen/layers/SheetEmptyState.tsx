import {useAtomValue} from 'jotai';
import type {ComponentProps} from 'react';

import {isLayersSheetExpandedAtom} from '@/atoms/layersSheetAtoms';
import {EmptyState} from '@/components/EmptyState';

import {useLayersSheetHeights} from './useLayersSheetHeights';

/** In a lower sheet the illustration would push the action off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 460;

export function SheetEmptyState(props: ComponentProps<typeof EmptyState>) {
  const isExpanded = useAtomValue(isLayersSheetExpandedAtom);
  const {halfHeight} = useLayersSheetHeights();

  return (
    <EmptyState
      isCompact={!isExpanded && halfHeight < MIN_ILLUSTRATED_HEIGHT}
      {...props}
    />
  );
}
