import {
  type AngleMeasurement,
  type CornerKey,
  type DividerMeasurement,
  type Measurement,
  type OpeningMeasurement,
  SIDES,
  SPAN_KINDS,
  type SpanMeasurement,
  type ThicknessMeasurement,
  WALL_THICKNESS_MM,
} from '../model';
import { isRecord, numberIn, oneOf, optional, type Reader, recordOf, wholeIn } from './readers';
import { partId, SPAN_MM } from './values';

const mm = wholeIn(SPAN_MM);

const corner = recordOf<CornerKey>({
  wallId: partId,
  side: oneOf(SIDES),
  end: oneOf(['start', 'end']),
  meetsId: optional(partId),
});

const span = recordOf<SpanMeasurement>({ id: partId, kind: oneOf(SPAN_KINDS), from: corner, to: corner, mm });

const angle = recordOf<AngleMeasurement>({
  id: partId,
  kind: oneOf(['angle']),
  corner,
  degrees: numberIn({ min: 0, max: 180 }),
});

const thickness = recordOf<ThicknessMeasurement>({
  id: partId,
  kind: oneOf(['thickness']),
  wallId: partId,
  mm: wholeIn(WALL_THICKNESS_MM),
});

const opening = recordOf<OpeningMeasurement>({ id: partId, kind: oneOf(['opening']), openingId: partId, corner, mm });
const divider = recordOf<DividerMeasurement>({ id: partId, kind: oneOf(['divider']), dividerId: partId, corner, mm });

const READERS = new Map<unknown, Reader<Measurement>>(Object.entries({ angle, thickness, opening, divider }));

export const measurement: Reader<Measurement> = (value) => (READERS.get(isRecord(value) && value.kind) ?? span)(value);
