import { htmlOf, type PlanDocument, type Printout } from '@planner/plan/printing';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { PALETTES } from '@/config/theme';
import type { OffscreenRenderer } from './offscreenRenderer';

/** Whoever gets the file sees its name, and the libraries give it a random one. */
async function shareAs(uri: string, fileName: string, options: SharingOptions): Promise<void> {
  const named = new File(Paths.cache, fileName);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, options);
}

export async function deliverPdf(plan: PlanDocument, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({
    html: htmlOf(plan, PALETTES.light),
    width: plan.paper.widthPt,
    height: plan.paper.heightPt,
    // Android would otherwise enlarge the labels by the phone's font size.
    textZoom: 100,
  });
  await shareAs(uri, fileName, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function deliverPng(
  printout: Printout,
  fileName: string,
  renderOffscreen: OffscreenRenderer,
): Promise<void> {
  // The usual way of capturing on iOS gives a blank picture of a view that is larger than the screen.
  const uri = await renderOffscreen(printout, (view) => captureRef(view, { format: 'png', useRenderInContext: true }));
  // iOS gives a bare path.
  await shareAs(uri.replace(/^\//, 'file:///'), fileName, { mimeType: 'image/png', UTI: 'public.png' });
}
