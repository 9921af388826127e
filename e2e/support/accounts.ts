// Accounts on the server under test.
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { runManageCommand } from '../../scripts/server';
import { getServerVariables, OUTBOX_DIRECTORY } from './stack';

export interface AccountSetup {
  plan?: 'trial' | 'practitioner' | 'institution';
  role?: 'user' | 'moderator';
  scansUsed?: number;
  queriesUsed?: number;
}

export function generateEmail(): string {
  return `member-${randomUUID().slice(0, 8)}@mizizi.test`;
}

/** Creates an account in the given state and returns its address. */
export function createAccount(setup: AccountSetup): string {
  const { plan = 'trial', role = 'user', scansUsed = 0, queriesUsed = 0 } = setup;
  const email = generateEmail();
  const options = [`--plan=${plan}`, `--role=${role}`];
  const counters = [`--scans-used=${scansUsed}`, `--queries-used=${queriesUsed}`];
  const commandArguments = ['create_test_login', email, ...options, ...counters];
  expect(runManageCommand(commandArguments, getServerVariables())).toBe(0);
  return email;
}

/** Waits for the e-mail to `email`, deletes it and returns its code. */
export async function receiveCode(email: string): Promise<string> {
  const messagePath = path.join(OUTBOX_DIRECTORY, `${email}.txt`);
  const findCode = (): string | undefined =>
    existsSync(messagePath) ? /\d{6}/.exec(readFileSync(messagePath, 'utf8'))?.[0] : undefined;
  await expect.poll(findCode, { message: `No code was sent to ${email}.` }).toBeDefined();
  const code = findCode()!;
  rmSync(messagePath);
  return code;
}
