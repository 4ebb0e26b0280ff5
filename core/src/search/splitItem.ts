import {parsePlotId} from './plotId';
import type {SearchItem} from './searchItem';

/** The house number starts at the last number that does not continue a range or a list. */
const ADDRESS_PATTERN = /^(.*[^\s,/-]) (\d.*)$/;

export interface ItemParts {
  /** A street or village, a precinct, or the name of a public point. */
  name: string;
  /** Tells equal names apart: an address's locality, or a plot's identifier up to its number. */
  scope: string;
  /** A house or plot number; empty for a public point. */
  number: string;
}

export function splitItem(item: SearchItem): ItemParts {
  switch (item.kind) {
    case 'poi':
      return {name: item.label, scope: '', number: ''};
    case 'address': {
      const [, name = item.label, number = ''] =
        ADDRESS_PATTERN.exec(item.label) ?? [];
      return {name, scope: item.locality ?? '', number};
    }
    case 'plot': {
      const plotId = parsePlotId(item.id);
      return {
        name: item.subtitle,
        scope: plotId ? item.id.slice(0, -plotId.plotNumber.length) : '',
        number: item.label,
      };
    }
  }
}
