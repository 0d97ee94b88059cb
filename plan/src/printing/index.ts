export * from './document';
export * from './image';
export * from './markup';
export { formatScale, type Paper, PAPERS, PX_PER_PT } from './papers';
export type { PrintLayer, PrintedWords, Printout, PageSize } from './printout';
