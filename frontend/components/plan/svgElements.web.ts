import type * as Phone from './svgElements';

/** The plan gives these only SVG's own attributes, which a browser takes without react-native-svg's translating. */
export const { G, Path, Text } = { G: 'g', Path: 'path', Text: 'text' } as unknown as typeof Phone;
