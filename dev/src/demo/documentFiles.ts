import {readFileSync} from 'node:fs';

import type {SourceKind} from '@earshot/protocol';

import type {Files, StoredFile} from '../documentServers/files';
import {projectPath} from '../projectPath';

/** Enough for a folder to need several pages. */
const DELIVERY_NOTES = 140;

function text(mime: string, ...lines: string[]): StoredFile {
  return {mime, content: Buffer.from(lines.join('\n'))};
}

export function demoFiles(): Record<SourceKind, Files> {
  const liftPlan = {
    mime: 'application/pdf',
    content: readFileSync(projectPath('dev/src/demo/samples/lift-plan.pdf')),
  };
  const deliveryNotes = Array.from({length: DELIVERY_NOTES}, (_, index): [string, StoredFile] => [
    `/Delivery notes/DN-${4001 + index}.txt`,
    text('text/plain', `Delivery note ${4001 + index}`, 'Received at gate 2, seals intact.'),
  ]);
  return {
    webdav: new Map([
      ['/Lift plans/Berth 4 lift plan.pdf', liftPlan],
      ['/Safety/High wind procedure.txt', text('text/plain', 'Stop all lifts above 20 m/s.')],
      ['/Safety/تعليمات السلامة.txt', text('text/plain', 'ارتدِ الخوذة على الرصيف.')],
      ['/Shift rota.csv', text('text/csv', 'Shift,Lead', 'Days,Ana Costa', 'Nights,Marek Nowak')],
      ['/Tandem lift plan for the north terminal transformer, revision 12.pdf', liftPlan],
    ]),
    cmis: new Map([['/Approved lift plan.pdf', liftPlan], ...deliveryNotes]),
  };
}
