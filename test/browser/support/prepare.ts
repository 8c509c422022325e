import { DEMO_REGION_DIR, prepareDemoRegion } from '../../../dev/demo/region';
import { exportWebApp } from './webApp';

/** What all workers share, made once before they start. */
export default async function prepare() {
  await Promise.all([exportWebApp(), prepareDemoRegion(DEMO_REGION_DIR)]);
}
