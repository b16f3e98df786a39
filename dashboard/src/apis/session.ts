import {queryOptions} from '@tanstack/react-query';

import type {Me, SignInCodeRequest, SignInRequest, SignUpRequest} from '@earshot/protocol';

import {http, statusOf} from './http';

async function fetchAdministrator(): Promise<Me | null> {
  try {
    const {data} = await http.get<Me>('/me');
    return data.employee.role === 'admin' ? data : null;
  } catch (error) {
    if (statusOf(error) === 401) {
      return null;
    }
    throw error;
  }
}

/** Null when no administrator is signed in. */
export const sessionQuery = queryOptions({queryKey: ['session'], queryFn: fetchAdministrator});

export async function requestSignInCode(account: SignInCodeRequest): Promise<void> {
  await http.post('/auth/code', account);
}

export async function signIn(attempt: SignInRequest): Promise<void> {
  await http.post('/auth/verify', {...attempt, cookie: true});
}

export async function requestSignUpCode(phoneE164: string): Promise<void> {
  await http.post('/companies/code', {phoneE164});
}

export async function signUp(company: SignUpRequest): Promise<void> {
  await http.post('/companies', company);
}

export async function signOut(): Promise<void> {
  await http.post('/auth/sign-out');
}
