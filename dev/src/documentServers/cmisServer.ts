import {Router} from 'express';

import {type Files, type Item, MODIFIED_AT, itemAt, itemsIn} from './files';

/** Fewer than Earshot asks for, as the specification allows. */
const MAX_ITEMS = 60;

function describe({path, name, file}: Item): object {
  return {
    succinctProperties: {
      'cmis:objectId': path,
      'cmis:baseTypeId': file ? 'cmis:document' : 'cmis:folder',
      'cmis:name': name,
      'cmis:contentStreamLength': file?.content.length,
      'cmis:contentStreamMimeType': file?.mime,
      'cmis:lastModificationDate': MODIFIED_AT.getTime(),
    },
  };
}

/** The reading half of CMIS 1.1's browser binding, with one repository. */
export function cmisServer(files: Files): Router {
  return Router()
    .get('/', (req, res) => {
      const rootFolderUrl = `${req.protocol}://${req.host}${req.baseUrl}/main/root`;
      res.json({
        main: {repositoryId: 'main', rootFolderUrl, capabilities: {capabilityOrderBy: 'common'}},
      });
    })
    .get('/main/root', (req, res) => {
      const {cmisselector, objectId = '/', skipCount = 0} = req.query;
      const item = itemAt(files, String(objectId));
      if (!item) {
        res.status(404).json({exception: 'objectNotFound', message: 'No such object'});
      } else if (cmisselector === 'children') {
        const rest = itemsIn(files, item.path).slice(Number(skipCount));
        const objects = rest.slice(0, MAX_ITEMS).map(each => ({object: describe(each)}));
        res.json({objects, hasMoreItems: rest.length > MAX_ITEMS});
      } else if (cmisselector === 'object') {
        res.json(describe(item));
      } else {
        res.set('Transfer-Encoding', 'chunked').end(item.file?.content);
      }
    });
}
