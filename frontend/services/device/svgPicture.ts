import type Svg from 'react-native-svg';

const MOST_FRAMES = 30;

/** A PNG in base64, if one can be had. iOS answers with nothing until it has drawn the view, which is after layout. */
export async function pngOf(svg: { readonly current: Svg | null }): Promise<string | undefined> {
  for (let frame = 0; frame < MOST_FRAMES; frame++) {
    const view = svg.current;
    if (!view) break;
    const png = await new Promise<string | undefined>((resolve) => view.toDataURL(resolve));
    if (png) return png;
    await new Promise((resolve) => requestAnimationFrame(resolve));
  }
  return undefined;
}
