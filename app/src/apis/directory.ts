import type {DirectoryPage} from '@earshot/protocol';

import type {Http} from './http';

export async function fetchDirectoryPage(http: Http, cursor?: string): Promise<DirectoryPage> {
  return (await http.get<DirectoryPage>('/directory', {params: {cursor}})).data;
}
