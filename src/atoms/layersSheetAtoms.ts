import {atom} from 'jotai';

export type LayersTab = 'onMap' | 'catalogue';

/** A scroll offset, measured from the top of the list item at `index`. */
export interface ScrollAnchor {
  index: number;
  offset: number;
}

// The state of the Layers sheet. It is kept here because a legend unmounts the sheet.

/** `null` until the sheet has opened. */
export const layersTabAtom = atom<LayersTab | null>(null);

export const isLayersSheetExpandedAtom = atom(false);

export const catalogueFilterAtom = atom('');

/** The layers that were disabled on the "On the map" tab and still have their rows there. */
export const retainedLayerIdsAtom = atom<string[]>([]);

export const layersScrollAnchorAtom = atom<ScrollAnchor | null>(null);

export const selectLayersTabAtom = atom(
  null,
  (get, set, tab: LayersTab | null) => {
    if (tab !== get(layersTabAtom)) {
      set(layersTabAtom, tab);
      set(retainedLayerIdsAtom, []);
      set(layersScrollAnchorAtom, null);
    }
  },
);

export const resetLayersSheetAtom = atom(null, (_get, set) => {
  set(selectLayersTabAtom, null);
  set(isLayersSheetExpandedAtom, false);
  set(catalogueFilterAtom, '');
});
