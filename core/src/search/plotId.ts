/** The parts of a cadastral identifier such as `149901_1.0001.AR_2.15/1`. */
export interface PlotIdParts {
  /** The cadastral unit's TERYT code: `149901_1`. */
  unit: string;
  /** Four digits, as in the identifier: `0001`. */
  precinctNumber: string;
  /** `2`; null where plots are numbered within the whole precinct. */
  sheetNumber: string | null;
  /** `15/1`. A former building plot starts with a full stop: `.15`. */
  plotNumber: string;
}

const PLOT_ID_PATTERN = /^(\d{6}_\d)\.(\d{4})\.(?:AR_([^.]+)\.)?(.+)$/;

export function parsePlotId(id: string): PlotIdParts | null {
  const [, unit, precinctNumber, sheetNumber = null, plotNumber] =
    PLOT_ID_PATTERN.exec(id) ?? [];
  return unit && precinctNumber && plotNumber
    ? {unit, precinctNumber, sheetNumber, plotNumber}
    : null;
}
