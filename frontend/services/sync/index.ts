export { copyOf } from './copies';
export { eraseAccount } from './storageKeys';
export { DESIGN_GONE, DesignLibrary } from './DesignLibrary';
export { parsedOrNothing } from './guards';
export { transportOver } from './transport';
export type { Clock, DeviceStorage, SaveState, Transport } from './types';
