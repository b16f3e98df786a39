export interface Answer {
  status: number;
  headers: Headers;
  body: ReturnType<typeof JSON.parse>;
}

/** Calls the JSON routes, with a session if it is given a token. A refusal is an answer too. */
export class HttpClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  get(path: string): Promise<Answer> {
    return this.request('GET', path);
  }

  post(path: string, body: unknown = {}): Promise<Answer> {
    return this.request('POST', path, body);
  }

  put(path: string, body: unknown = {}): Promise<Answer> {
    return this.request('PUT', path, body);
  }

  patch(path: string, body: unknown): Promise<Answer> {
    return this.request('PATCH', path, body);
  }

  delete(path: string): Promise<Answer> {
    return this.request('DELETE', path);
  }

  async request(method: string, path: string, body?: unknown): Promise<Answer> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.token && {Authorization: `Bearer ${this.token}`}),
      },
      body: JSON.stringify(body),
    });
    const {status, headers} = response;
    const isJson = headers.get('Content-Type')?.includes('json');
    return {status, headers, body: isJson ? await response.json() : await response.text()};
  }
}
