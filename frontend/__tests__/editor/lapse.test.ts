import { catalogItem } from '@planner/plan/catalogue';
import { newItem } from '@planner/plan/edits';
import { proRefusal } from '@planner/plan/schema';
import { placeItem } from '@/editor/commands';
import { addFloor, deleteFloor } from '@/editor/floors';
import { driverWithRoom } from './driver';

function lapsedWithTwoFloors() {
  const driver = driverWithRoom({ isPro: true });
  addFloor(driver.editor);
  driver.tap([0, 0]).walls('Right 2', 'Down 2').editor.setPro(false);
  return driver;
}

describe('once Pro has ended', () => {
  test('an extra floor can be deleted, and brought back', () => {
    const driver = lapsedWithTwoFloors();
    const { floors } = driver.state.design;
    expect(deleteFloor(driver.editor, floors[1].id)).toBeUndefined();
    driver.editor.undo();
    expect([driver.state.design.floors, driver.offers]).toEqual([floors, []]);
  });

  test('undo passes over the edits of an extra floor, which the server would refuse to take back', () => {
    const driver = lapsedWithTwoFloors();
    const { design } = driver.state;
    driver.editor.undo();
    expect(driver.state.design.floors).toEqual([design.floors[0]]);
    expect(proRefusal(design, driver.state.design)).toBeUndefined();
    expect(driver.notices).toEqual([expect.stringContaining('Without Pro')]);
    driver.editor.redo();
    expect([driver.state.design.floors, driver.offers]).toEqual([design.floors, []]);
  });

  test('deleting a Pro item can be undone, and so can all that came before', () => {
    const driver = driverWithRoom({ isPro: true });
    placeItem(driver.editor, newItem(catalogItem('piano')!, { x: 0, y: 0 }));
    driver.editor.setPro(false);
    driver.press('Delete').editor.undo();
    expect(driver.floor.items).toHaveLength(1);
    while (driver.state.past.length > 0 && driver.offers.length === 0) driver.editor.undo();
    expect([driver.floor.walls, driver.offers]).toEqual([[], []]);
  });
});
