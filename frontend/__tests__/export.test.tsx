import { nameRoom } from '@planner/plan/layout';
import { type Floor, newDesign } from '@planner/plan/model';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import { useOffscreenRenderer } from '@/components/export/useOffscreenRenderer';
import { exportPdf, exportPng } from '@/services/export';
import type { OffscreenRenderer } from '@/services/export/offscreenRenderer';
import { fileNameOf } from '@/services/export/fileName';
import { floorOf, rectangle } from '../../plan/tests/floors';

const mockMoves: string[][] = [];

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/1.png') }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return { uri, move: async (to: { uri: string }) => mockMoves.push([uri, to.uri]) };
  },
}));

const ODD_NAME = "<b>Tom & Jo's</b> 家";
const floor = nameRoom(floorOf(rectangle(4000, 3000)), { x: 2000, y: 1500 }, ODD_NAME) as Floor;
const design = newDesign({ ownerId: 'owner', name: 'Flat', units: 'metric', floors: [floor] });

test('the PDF is printed on its paper in whole points, and shared under the name of the design', async () => {
  await exportPdf(design);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('Scale 1:25 on A4'),
    width: 842,
    height: 595,
    textZoom: 100,
  });
  expect(mockMoves.pop()).toEqual(['file:///cache/Print/1.pdf', 'file:///cache/Flat.pdf']);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/Flat.pdf', {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('the PNG is captured from a white view that holds the exact text, and is gone afterwards', async () => {
  const renderers: OffscreenRenderer[] = [];
  function Host() {
    const { renderOffscreen, offscreenView } = useOffscreenRenderer();
    renderers.push(renderOffscreen);
    return offscreenView;
  }
  render(<Host />);
  act(() => void exportPng(design, floor, renderers[0]));

  const paper = screen.UNSAFE_getByProps({ collapsable: false });
  expect(StyleSheet.flatten(paper.props.style).backgroundColor).toBe('#FFFFFF');
  const texts = screen.UNSAFE_getAllByType(Text).map(({ props }) => props.children);
  expect(texts).toEqual(expect.arrayContaining([ODD_NAME, '12.0 m²', '4.00 m', '2 m']));
  expect(captureRef).not.toHaveBeenCalled();

  act(() => paper.props.onLayout());
  await waitFor(() => expect(screen.toJSON()).toBeNull());
  await waitFor(() => expect(mockMoves).toEqual([['file:///tmp/1.png', 'file:///cache/Flat.png']]));
  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/Flat.png', { mimeType: 'image/png', UTI: 'public.png' });
});

test.each([
  ['Flat 2/3: "new"', 'Flat 2 3 new.pdf'],
  ['../Jo’s 家.', 'Jo’s 家.pdf'],
  ['???', 'Plan.pdf'],
])('the design %s is the file %s', (name, fileName) => {
  expect(fileNameOf(name, 'pdf')).toBe(fileName);
});
