// OpenCV behind plain arrays. Its matrices live outside the garbage collector, so none leaves this file.
import type { Box, Ring } from '@planner/plan/geometry';
import type { Point } from '@planner/plan/model';
import openCv, { type Mat } from '@techstark/opencv-js';
import type { Pixels } from './types';
import { blankLike, type GrayImage } from './grayImage';

let cv: typeof openCv;

export const openCvReady: Promise<void> = Promise.resolve(openCv).then((loaded) => void (cv = loaded));

type Track = <T extends { delete(): void }>(resource: T) => T;

function withCleanup<T>(work: (track: Track) => T): T {
  const owned: { delete(): void }[] = [];
  try {
    return work((resource) => {
      owned.push(resource);
      return resource;
    });
  } finally {
    for (const resource of owned) resource.delete();
  }
}

function matOf({ data, width, height }: GrayImage): Mat {
  const mat = new cv.Mat(height, width, data.length === width * height ? cv.CV_8UC1 : cv.CV_8UC3);
  mat.data.set(data);
  return mat;
}

function filtered<Image extends GrayImage>(image: Image, filter: (from: Mat, to: Mat, track: Track) => void): Image {
  return withCleanup((track) => {
    const to = track(new cv.Mat());
    filter(track(matOf(image)), to, track);
    return { ...image, data: to.data.slice(), width: to.cols, height: to.rows };
  });
}

export function greyOf(photo: Pixels): GrayImage {
  const { data, width, height } = filtered(photo, (from, to) => cv.cvtColor(from, to, cv.COLOR_RGB2GRAY));
  return { data, width, height };
}

export const resized = <Image extends GrayImage>(image: Image, width: number, height: number): Image =>
  filtered(image, (from, to) => {
    const size = new cv.Size(Math.max(1, Math.round(width)), Math.max(1, Math.round(height)));
    cv.resize(from, to, size, 0, 0, width < image.width ? cv.INTER_AREA : cv.INTER_CUBIC);
  });

export function withLongEdge<Image extends GrayImage>(image: Image, longEdgePx: number): Image {
  const factor = longEdgePx / Math.max(image.width, image.height);
  return resized(image, image.width * factor, image.height * factor);
}

export const blurred = (image: GrayImage, sigmaPx: number): GrayImage =>
  filtered(image, (from, to) => cv.GaussianBlur(from, to, new cv.Size(0, 0), sigmaPx));

type KernelShape = 'round' | 'square';

const morphed =
  (operation: 'MORPH_OPEN' | 'MORPH_CLOSE' | 'MORPH_DILATE') =>
  (image: GrayImage, acrossPx: number, shape: KernelShape = 'square'): GrayImage =>
    filtered(image, (from, to, track) => {
      // An even kernel would shift the picture.
      const odd = 2 * Math.floor(acrossPx / 2) + 1;
      const kernel = cv.getStructuringElement(
        shape === 'round' ? cv.MORPH_ELLIPSE : cv.MORPH_RECT,
        new cv.Size(odd, odd),
      );
      cv.morphologyEx(from, to, cv[operation], track(kernel));
    });

/** Without the bright parts that are narrower than the kernel. */
export const opened = morphed('MORPH_OPEN');
/** Without the dark parts that are narrower than the kernel. */
export const closed = morphed('MORPH_CLOSE');
export const dilated = morphed('MORPH_DILATE');

/** The parts of a mask that run this far along a row or a column. */
export const longRunsIn = (mask: GrayImage, lengthPx: number): GrayImage =>
  filtered(mask, (from, to, track) => {
    const odd = 2 * Math.floor(lengthPx / 2) + 1;
    const [inRows, inColumns] = [new cv.Size(odd, 1), new cv.Size(1, odd)].map((size) => {
      const runs = track(new cv.Mat());
      cv.morphologyEx(from, runs, cv.MORPH_OPEN, track(cv.getStructuringElement(cv.MORPH_RECT, size)));
      return runs;
    });
    cv.bitwise_or(inRows, inColumns, to);
  });

export const otsuThreshold = (image: GrayImage): GrayImage =>
  filtered(image, (from, to) => cv.threshold(from, to, 0, 1, cv.THRESH_BINARY + cv.THRESH_OTSU));

/** For each pixel of a mask, how far it is to the nearest pixel outside. */
export const distanceTransform = (mask: GrayImage): Float32Array =>
  withCleanup((track) => {
    const depths = track(new cv.Mat());
    cv.distanceTransform(track(matOf(mask)), depths, cv.DIST_L2, 5);
    return depths.data32F.slice();
  });

export interface Component extends Box {
  readonly label: number;
  readonly areaPx: number;
}

/** The connected parts of a mask. */
export interface LabelledComponents {
  readonly components: Component[];
  /** Each pixel's component; 0 is the background. */
  readonly labels: Int32Array;
  readonly mask: GrayImage;
}

export const connectedComponents = (mask: GrayImage): LabelledComponents =>
  withCleanup((track) => {
    const [labels, stats, centres] = [track(new cv.Mat()), track(new cv.Mat()), track(new cv.Mat())];
    const count = cv.connectedComponentsWithStats(track(matOf(mask)), labels, stats, centres, 8);
    const table = stats.data32S;
    const components = Array.from({ length: count - 1 }, (_, index): Component => {
      const [minX, minY, width, height, areaPx] = table.subarray(5 * index + 5, 5 * index + 10);
      return { label: index + 1, minX, minY, maxX: minX + width, maxY: minY + height, areaPx };
    });
    return { components, labels: labels.data32S.slice(), mask };
  });

export function maskOfComponents(
  { components, labels, mask }: LabelledComponents,
  isKept: (component: Component) => boolean,
): GrayImage {
  const table = Uint8Array.from([0, ...components.map((component) => +isKept(component))]);
  const kept = blankLike(mask);
  for (let i = 0; i < labels.length; i++) kept.data[i] = table[labels[i]];
  return kept;
}

/** The parts of a mask that reach the picture's edge. */
export const partsAtEdge = (mask: GrayImage): GrayImage =>
  maskOfComponents(
    connectedComponents(mask),
    ({ minX, minY, maxX, maxY }) => minX === 0 || minY === 0 || maxX === mask.width || maxY === mask.height,
  );

/** The mask's outlines through the centres of its edge pixels. The mask lies to the left of every edge. */
export const outlinesOf = (mask: GrayImage, tolerancePx: number, shape: 'exact' | 'convex' = 'exact'): Ring[] =>
  withCleanup((track) => {
    const contours = track(new cv.MatVector());
    const simple = track(new cv.Mat());
    const hull = track(new cv.Mat());
    cv.findContours(track(matOf(mask)), contours, track(new cv.Mat()), cv.RETR_LIST, cv.CHAIN_APPROX_SIMPLE);
    return Array.from({ length: contours.size() }, (_, index) => {
      const contour = track(contours.get(index));
      if (shape === 'convex') cv.convexHull(contour, hull);
      cv.approxPolyDP(shape === 'convex' ? hull : contour, simple, tolerancePx, true);
      const xy = simple.data32S;
      return Array.from({ length: simple.rows }, (_, i) => ({ x: xy[2 * i] + 0.5, y: xy[2 * i + 1] + 0.5 }));
    });
  });

const pointsMat = (ring: Ring, type: number): Mat =>
  cv.matFromArray(
    ring.length,
    1,
    type,
    ring.flatMap(({ x, y }) => [x, y]),
  );

/** With as few corners as keep within the tolerance. */
export const convexHullOf = (points: Ring, tolerancePx: number): Ring =>
  withCleanup((track) => {
    const [hull, simple] = [track(new cv.Mat()), track(new cv.Mat())];
    cv.convexHull(track(pointsMat(points, cv.CV_32FC2)), hull);
    cv.approxPolyDP(hull, simple, tolerancePx, true);
    return Array.from({ length: simple.rows }, (_, i) => ({ x: simple.data32F[2 * i], y: simple.data32F[2 * i + 1] }));
  });

/** The 3 x 3 matrix, by rows, that takes four corners to four others. */
export const homographyOf = (from: Ring, to: Ring): number[] =>
  withCleanup((track) => [
    ...track(cv.getPerspectiveTransform(track(pointsMat(from, cv.CV_32FC2)), track(pointsMat(to, cv.CV_32FC2))))
      .data64F,
  ]);

const cornersOfPicture = (width: number, height: number): Ring =>
  [0, 1, 2, 3].map((i) => ({ x: i === 1 || i === 2 ? width : 0, y: i > 1 ? height : 0 }));

/** Stretches four corners, clockwise from the top left, over a new picture. Beyond the old one it is white. */
export function unwarped<Image extends GrayImage>(image: Image, corners: Ring, width: number, height: number): Image {
  return filtered(image, (from, to, track) => {
    const matrix = track(cv.matFromArray(3, 3, cv.CV_64F, homographyOf(corners, cornersOfPicture(width, height))));
    const size = new cv.Size(Math.round(width), Math.round(height));
    cv.warpPerspective(from, to, matrix, size, cv.INTER_LINEAR, cv.BORDER_CONSTANT, new cv.Scalar(255, 255, 255));
  });
}

/** Where `unwarped` puts a point. */
export function unwarpedPoint(point: Point, corners: Ring, width: number, height: number): Point {
  const matrix = homographyOf(corners, cornersOfPicture(width, height));
  const [x, y, w] = [0, 3, 6].map((i) => matrix[i] * point.x + matrix[i + 1] * point.y + matrix[i + 2]);
  return { x: x / w, y: y / w };
}

export const rotatedClockwise = (image: GrayImage): GrayImage =>
  filtered(image, (from, to) => cv.rotate(from, to, cv.ROTATE_90_CLOCKWISE));

/** An unsharp mask, which brings back the points and foot marks of enlarged small print. */
export const sharpened = (image: GrayImage): GrayImage =>
  filtered(image, (from, to) => {
    cv.GaussianBlur(from, to, new cv.Size(0, 0), 3.5);
    cv.addWeighted(from, 2.2, to, -1.2, 0, to);
  });
