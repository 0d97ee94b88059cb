import { driverWithRoom } from '@/__tests__/editor/driver';
import { say } from './say';

const driver = driverWithRoom();
const sayPlan = (after: string): void =>
  say(`editor ${after}`, [driver.areas, driver.lengthsMm, driver.floor.openings.length, driver.notices]);

sayPlan('typed room');
driver.use('door').tap([2_000, 0]);
sayPlan('door');
driver.use('select').drag([4_050, 1_500], [4_300, 1_500], [4_550, 1_500]);
sayPlan('dragged wall');
driver.press('z', { command: true });
sayPlan('undo');
