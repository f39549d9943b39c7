import type { SignInRequest, SignInResponse } from '../../src/api/types';

export type TestAccount = Pick<SignInRequest, 'email' | 'password'> & SignInResponse;

export const FIRST_ACCOUNT: TestAccount = {
  email: 'demo@panto.example',
  password: 'panto-demo',
  token: 'fake-token-first',
  userId: '00000000-0000-4000-8000-000000000001',
};

export const SECOND_ACCOUNT: TestAccount = {
  email: 'second@panto.example',
  password: 'panto-second',
  token: 'fake-token-second',
  userId: '00000000-0000-4000-8000-000000000002',
};

export const TEST_ACCOUNTS = [FIRST_ACCOUNT, SECOND_ACCOUNT];
