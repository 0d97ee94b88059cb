export { copyOf } from './copies';
export { eraseAccount } from './keys';
export { DESIGN_GONE, Library } from './library';
export { parsedOrNothing } from './shape';
export { transportOver } from './transport';
export type { Clock, DeviceStorage, SaveState, Transport } from './types';
