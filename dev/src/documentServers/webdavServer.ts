import type {RequestHandler} from 'express';

import {type Files, type Item, MODIFIED_AT, itemAt, itemsIn} from './files';

function describe(baseUrl: string, {path, file}: Item): string {
  const properties = file
    ? `<d:resourcetype/>
       <d:getcontentlength>${file.content.length}</d:getcontentlength>
       <d:getcontenttype>${file.mime}</d:getcontenttype>`
    : '<d:resourcetype><d:collection/></d:resourcetype>';
  return `<d:response>
    <d:href>${baseUrl}${path.split('/').map(encodeURIComponent).join('/')}</d:href>
    <d:propstat>
      <d:prop>${properties}<d:getlastmodified>${MODIFIED_AT.toUTCString()}</d:getlastmodified></d:prop>
      <d:status>HTTP/1.1 200 OK</d:status>
    </d:propstat>
  </d:response>`;
}

/** WebDAV's PROPFIND and GET. */
export function webdavServer(files: Files): RequestHandler {
  return (req, res) => {
    const item = itemAt(files, decodeURIComponent(req.path));
    if (!item) {
      res.sendStatus(404);
    } else if (req.method === 'PROPFIND') {
      const items = req.get('Depth') === '0' ? [item] : [item, ...itemsIn(files, item.path)];
      const responses = items.map(each => describe(req.baseUrl, each)).join('');
      res
        .status(207)
        .type('xml')
        .send(`<d:multistatus xmlns:d="DAV:">${responses}</d:multistatus>`);
    } else {
      res.send(item.file?.content);
    }
  };
}
