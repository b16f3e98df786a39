import {exitWith} from '@earshot/server/src/setupProblem';

import {announce} from './announce';
import {startDevServer} from './devServer';
import {THIS_MACHINE} from './reach';

announce({Server: await startDevServer(THIS_MACHINE).catch(exitWith)});
