import {
  isWithin,
  SIDES,
  type Stair,
  STAIR_PIECES,
  STAIR_RUN_MM,
  STAIR_STEPS,
  STAIR_WIDTH_MM,
  type StairPiece,
} from '../model';
import { checked, isRecord, listOf, oneOf, type Reader, recordOf, wholeIn } from './readers';
import { coordinate, partId, rotation } from './values';

const steps = wholeIn(STAIR_STEPS);
const flight = recordOf<Extract<StairPiece, { kind: 'flight' }>>({
  kind: oneOf(['flight']),
  runMm: wholeIn(STAIR_RUN_MM),
  steps,
});
const turn = recordOf<Exclude<StairPiece, { kind: 'flight' }>>({ kind: oneOf(SIDES), steps });
const stairPiece: Reader<StairPiece> = (value) => (isRecord(value) && value.kind === 'flight' ? flight : turn)(value);

export const stair = recordOf<Stair>({
  id: partId,
  x: coordinate,
  y: coordinate,
  rotationDeg: rotation,
  widthMm: wholeIn(STAIR_WIDTH_MM),
  pieces: checked(listOf(stairPiece), ({ length }) =>
    isWithin(length, STAIR_PIECES) ? undefined : `must hold ${STAIR_PIECES.min} to ${STAIR_PIECES.max} pieces`,
  ),
});
