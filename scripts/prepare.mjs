// npm runs this after an install in a checkout and before it packs the project, also when it installs from a git URL.
import { buildServer, buildWeb } from './lib/steps.mjs';

if (!process.env.PLANNER_INSTALL_ONLY) {
  await buildServer();
  await buildWeb();
}
