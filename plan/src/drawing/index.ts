export * from './camera';
export * from './grid';
export * from './labels';
export { type Labels, type LabelView, type LengthLabel, outlineOfLabel, type RoomLabel, type Tone } from './labelTypes';
export { dimensionLabel } from './lengthLabels';
export * from './lettering';
export * from './picture';
export * from './shapes';
