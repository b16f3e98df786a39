import {exitWith} from '@earshot/server/src/setupProblem';

import {announce, announceToPhone} from './announce';
import {checkPortIsFree} from './checkPortIsFree';
import {startDevServer} from './devServer';
import {liveDashboard} from './liveDashboard';
import {startMetro} from './metro';
import {THIS_MACHINE, localNetwork} from './reach';

const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

async function startAll(): Promise<void> {
  const reach = process.argv.includes('--phone') ? localNetwork() : THIS_MACHINE;
  await checkPortIsFree(METRO_PORT, 'METRO_PORT');
  await checkPortIsFree(PREVIEW_PORT, 'PREVIEW_PORT');
  const serverUrl = await startDevServer(reach, liveDashboard);
  console.log('The server is up. Starting Metro…');
  const [previewUrl, metroUrl] = await Promise.all([
    startMetro({workspace: 'dev/preview', port: PREVIEW_PORT, reach: THIS_MACHINE, serverUrl}),
    startMetro({workspace: 'app', port: METRO_PORT, reach, serverUrl}),
  ]);
  announce({
    'Phone preview': `${previewUrl} (blank until Metro has built it, the first time)`,
    Dashboard: `${serverUrl}/dashboard/`,
    Server: serverUrl,
    Metro: metroUrl,
  });
  if (reach !== THIS_MACHINE) {
    announceToPhone(metroUrl);
  }
}

await startAll().catch(exitWith);
