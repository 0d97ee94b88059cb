export { keepingRooms, roomsResized } from './apply';
export * from './drag';
export { resizeFace, resizeRoomAlone, resizeWall, wallSpan } from './resize';
export { lengthRefusal, openingRefusal, wallRefusal } from './rules';
export { runThrough } from './side';
export { inPieces } from './split';
export * from './thickness';
