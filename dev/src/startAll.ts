import {exitWith} from '@earshot/server/src/setupProblem';

import {announce} from './announce';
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
  announce({
    'Phone preview': startMetro({
      workspace: 'dev/preview',
      port: PREVIEW_PORT,
      reach: THIS_MACHINE,
      serverUrl,
    }),
    Dashboard: `${serverUrl}/dashboard/`,
    Server: serverUrl,
    Metro: startMetro({workspace: 'app', port: METRO_PORT, reach, serverUrl}),
  });
}

await startAll().catch(exitWith);
