import {OperatorError} from '../OperatorError';
import type {SourceLayer} from './sources/SourceLayer';

export class RowError extends OperatorError {
  constructor(
    rowNoun: SourceLayer['rowNoun'],
    rowNumber: number,
    cause: string,
  ) {
    super(`${rowNoun} ${rowNumber}: ${cause}`);
  }
}
