export { calloutAt, isInFrame, leaderOf, placesAround } from './callouts';
export * from './camera';
export * from './doorSymbols';
export * from './grid';
export * from './labels';
export {
  type Callout,
  type LabelBox,
  type Labels,
  LENGTH_FONT_PX,
  type Lettering,
  type Words,
  type LabelView,
  type LengthLabel,
  outlineOfLabel,
  type RoomLabel,
  type Tone,
} from './labelTypes';
export { touchesDoor } from './doorBoxes';
export { dimensionLabel } from './lengthLabels';
export * from './lettering';
export * from './picture';
export * from './pictureCamera';
export * from './shapes';
export * from './stairSymbols';
export * from './TakenBoxes';
export * from './text';
export * from './wallChanges';
