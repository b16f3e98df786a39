import type {CodeSent, SignInCodeRequest, SignInRequest, SignedIn} from '@earshot/protocol';

import type {Http} from './http';

export async function requestSignInCode(http: Http, request: SignInCodeRequest): Promise<CodeSent> {
  return (await http.post<CodeSent>('/auth/code', request)).data;
}

export async function verifySignInCode(http: Http, request: SignInRequest): Promise<SignedIn> {
  return (await http.post<SignedIn>('/auth/verify', request)).data;
}
