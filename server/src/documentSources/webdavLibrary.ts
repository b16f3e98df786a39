import {type DAVResultResponse, parseXML, prepareFileFromProps} from 'webdav';

import {type SourceEntry, UNKNOWN_MIME} from '@earshot/protocol';

import {notFound} from '../refusal';
import {parseAnswer} from './guardedFetch';
import {type Ask, type Library, PAGE_SIZE} from './library';

type Properties = NonNullable<DAVResultResponse['propstat']>['prop'];

interface Resource {
  segments: string[];
  properties: Properties;
}

const names = new Intl.Collator('en', {numeric: true});

const segmentsOf = (path: string): string[] => path.split('/').filter(Boolean);

/** An entry's id is its path below the source's address, which it may not climb out of. */
function urlOf(address: string, path: string, ending: '' | '/' = ''): URL {
  if (path.split(/[/\\]/).includes('..')) {
    throw notFound('file');
  }
  const url = new URL(address);
  const segments = [...segmentsOf(url.pathname), ...segmentsOf(path).map(encodeURIComponent)];
  url.pathname = segments.join('/') + ending;
  return url;
}

async function readMultistatus(xml: string, url: URL): Promise<Resource[]> {
  const {multistatus} = await parseXML(xml);
  return multistatus.response.flatMap(({href, propstat}) => {
    const segments = segmentsOf(new URL(href, url).pathname).map(decodeURIComponent);
    return propstat?.prop ? [{segments, properties: propstat.prop}] : [];
  });
}

function toEntry(id: string, properties: Properties): SourceEntry {
  const {type, basename: name, mime, size, lastmod} = prepareFileFromProps(properties, id);
  if (type === 'directory') {
    return {type: 'folder', id, name};
  }
  return {
    type: 'file',
    id,
    name,
    mime: mime || UNKNOWN_MIME,
    sizeBytes: properties.getcontentlength === undefined || Number.isNaN(size) ? null : size,
    modifiedAt: lastmod ? new Date(lastmod).toJSON() : null,
  };
}

/** A folder is listed along with its members, in any order. Its own path is the shortest. */
function membersAmong(resources: Resource[]): Resource[] {
  const depth = resources.reduce((least, each) => Math.min(least, each.segments.length), Infinity);
  return resources.filter(({segments}) => segments.length > depth);
}

function foldersFirst(a: SourceEntry, b: SourceEntry): number {
  return Number(a.type === 'file') - Number(b.type === 'file') || names.compare(a.name, b.name);
}

/**
 * RFC 4918. The `webdav` package reads the answers but does not fetch them: its client takes an
 * answer of any size, and keeps the token at a redirect to another port or a subdomain.
 */
export function webdavLibrary(address: string, ask: Ask): Library {
  function propfind(url: URL, depth: '0' | '1'): Promise<Resource[]> {
    return ask({url, method: 'PROPFIND', headers: {Depth: depth}}, response =>
      parseAnswer(response, xml => readMultistatus(xml, url)),
    );
  }

  return {
    attachmentSource: 'cloud_drive',

    // WebDAV has no paging, so each page is cut from the whole listing.
    async list({folderId = '', offset}) {
      const entries = membersAmong(await propfind(urlOf(address, folderId, '/'), '1'))
        .map(({segments, properties}) => toEntry(`${folderId}/${segments.at(-1)}`, properties))
        .sort(foldersFirst);
      const end = offset + PAGE_SIZE;
      return {entries: entries.slice(offset, end), nextOffset: end < entries.length ? end : null};
    },

    async find(id) {
      const contentUrl = urlOf(address, id);
      const [resource] = await propfind(contentUrl, '0');
      return {entry: resource ? toEntry(id, resource.properties) : null, contentUrl};
    },
  };
}
