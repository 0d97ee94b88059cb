export { contactsOf, isAcross, joins } from './contacts';
export * from './dividerDistance';
export * from './drag';
export * from './likelyEnd';
export * from './measure';
export { lengthRefusal, openingRefusal, wallRefusal } from './rules';
export type { GaveWay, OutOfSquare, Solution } from './solution';
export { inPieces } from './split';
export { outOfSquareMm } from './squareness';
export {
  carryMeasurements,
  dimensionsOf,
  distanceBetween,
  type MeasuredSpan,
  measurementOn,
  openingMeasurement,
  release,
  thicknessMeasurement,
} from './stored';
export { isOutsideWall, setOutsideThickness, setWallBody } from './thickness';
export { describeMeasurement, roomCalled } from './wording';
export * from './between';
export * from './survey';
