export { copyOf } from './copies';
export { type DeletedAccount, deletedAccountsIn, eraseAccount, markAccountDeleted } from './storageKeys';
export { DesignLibrary } from './DesignLibrary';
export { parsedOrNothing } from './guards';
export { transportOver } from './transport';
export type { Clock, DeviceStorage, SaveState, Transport } from './types';
