import {type ZodType, z} from 'zod';

import {type SourceEntry, UNKNOWN_MIME} from '@earshot/protocol';

import {parseAnswer} from './guardedFetch';
import {type Ask, type Library, PAGE_SIZE} from './library';
import {misconfigured} from './refusals';
import {withQuery} from './withQuery';

const repositoryInfos = z.record(
  z.string(),
  z.object({
    rootFolderUrl: z.url(),
    capabilities: z.object({capabilityOrderBy: z.string().nullish()}).nullish(),
  }),
);

const properties = z.object({
  'cmis:objectId': z.string(),
  'cmis:baseTypeId': z.string(),
  'cmis:name': z.string(),
  'cmis:contentStreamLength': z.number().nullish(),
  'cmis:contentStreamMimeType': z.string().nullish(),
  /** Milliseconds since 1970. */
  'cmis:lastModificationDate': z.number().nullish(),
});
const cmisObject = z.object({succinctProperties: properties});
const children = z.object({
  objects: z.array(z.object({object: cmisObject})).default([]),
  hasMoreItems: z.boolean().nullish(),
});

const WANTED_PROPERTIES = {succinct: 'true', filter: Object.keys(properties.shape).join(',')};

function toEntry({succinctProperties: facts}: z.infer<typeof cmisObject>): SourceEntry | null {
  const named = {id: facts['cmis:objectId'], name: facts['cmis:name']};
  const modifiedAtMs = facts['cmis:lastModificationDate'];
  switch (facts['cmis:baseTypeId']) {
    case 'cmis:folder':
      return {type: 'folder', ...named};
    case 'cmis:document':
      return {
        type: 'file',
        ...named,
        mime: facts['cmis:contentStreamMimeType'] || UNKNOWN_MIME,
        sizeBytes: facts['cmis:contentStreamLength'] ?? null,
        modifiedAt: modifiedAtMs ? new Date(modifiedAtMs).toJSON() : null,
      };
    default:
      return null;
  }
}

/** CMIS 1.1's browser binding. The address is a service URL, or that of one of its repositories. */
export function cmisLibrary(address: string, ask: Ask): Library {
  function get<T>(url: URL, shape: ZodType<T>): Promise<T> {
    return ask({url}, response => parseAnswer(response, json => shape.parse(JSON.parse(json))));
  }

  async function findRepository(): Promise<{rootUrl: URL; canSort: boolean}> {
    const [info] = Object.values(await get(new URL(address), repositoryInfos));
    if (!info) {
      throw misconfigured();
    }
    // Only the path is taken on trust, so the token stays with the origin that it was given for.
    const rootUrl = new URL(address);
    rootUrl.pathname = new URL(info.rootFolderUrl).pathname;
    return {rootUrl, canSort: info.capabilities?.capabilityOrderBy !== 'none'};
  }

  return {
    attachmentSource: 'ecm',

    async list({folderId, offset}) {
      const {rootUrl, canSort} = await findRepository();
      const url = withQuery(rootUrl, {
        ...WANTED_PROPERTIES,
        cmisselector: 'children',
        objectId: folderId,
        orderBy: canSort ? 'cmis:name ASC' : undefined,
        maxItems: PAGE_SIZE,
        skipCount: offset,
      });
      const {objects, hasMoreItems} = await get(url, children);
      return {
        entries: objects.flatMap(({object}) => toEntry(object) ?? []),
        // A repository may give fewer than were asked for, so the count is of what came.
        nextOffset: hasMoreItems && objects.length > 0 ? offset + objects.length : null,
      };
    },

    async find(objectId) {
      const {rootUrl} = await findRepository();
      const url = withQuery(rootUrl, {...WANTED_PROPERTIES, cmisselector: 'object', objectId});
      return {
        entry: toEntry(await get(url, cmisObject)),
        contentUrl: withQuery(rootUrl, {cmisselector: 'content', objectId}),
      };
    },
  };
}
