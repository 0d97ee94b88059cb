export { keepingRooms } from './apply';
export * from './drag';
export { resizeFace, resizeWall, wallSpan } from './resize';
export { lengthRefusal, openingRefusal, wallRefusal } from './rules';
export { runThrough } from './side';
export * from './thickness';
