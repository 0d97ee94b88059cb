// @ts-nocheck
import { subscribe } from './support/pro';
import { sampleHouseFloors, sampleFloor } from '@planner/plan/sample';
import { test } from './support/test';
import { open3D, cameraAtRest } from './support/viewer';
import { readFileSync } from 'node:fs';
const job = JSON.parse(readFileSync('/tmp/viewer/job.json', 'utf8'));
test('shots', async ({ page, account, fingers, server }) => {
  test.setTimeout(120000);
  await page.setViewportSize(job.size ?? { width: 390, height: 844 });
  const floors = job.floors ?? (job.flat ? [sampleFloor()] : sampleHouseFloors());
  if (floors.length > 1) await subscribe(account);
  await account.openEditor(page, { floors });
  await open3D(page);
  await page.evaluate(() => {
    let f: any = document.querySelector('[aria-label="3D view"]');
    f = f[Object.keys(f).find((k) => k.startsWith('__reactFiber'))!];
    while (!f.memoizedProps?.session) f = f.return;
    (window as any).S = f.memoizedProps.session;
  });
  await page.evaluate(
    `window.F=(i)=>S.world.storeys[i].floor.id; window.at=(i,x,y,h,p=-10,up=0)=>{S.setMode('walk');S.rig.transition=undefined;S.controller.landAt({x,y,headingDeg:h,floorId:F(i),footMm:S.world.storeys[i].elevationMm+up});S.controller.pitchDeg=p;S.redraw()}; window.orb=(i,h,t,z=1)=>{S.setMode('orbit');S.showFloor(F(i));S.rig.transition=undefined;Object.assign(S.rig.orbit,{headingDeg:h,tiltDeg:t,zoom:z})}`,
  );
  let n = 0;
  for (const step of job.steps) {
    if (step.startsWith('await'))
      await new (Object.getPrototypeOf(async function () {}).constructor)('page', 'fingers', step)(page, fingers);
    else await page.evaluate(step);
    await cameraAtRest(page);
    await page.screenshot({ path: `/tmp/viewer/s${n++}.png`, scale: 'css' });
  }
});
