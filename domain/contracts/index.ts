import type { z } from 'zod';
import { appContracts } from './apps';
import { authContracts } from './auth';
import { deviceContracts } from './devices';
import { groupContracts } from './groups';
import { inviteContracts } from './invites';
import { messageContracts } from './messages';
import { moderationContracts } from './moderation';

const contracts = {
  ...appContracts,
  ...authContracts,
  ...deviceContracts,
  ...groupContracts,
  ...inviteContracts,
  ...messageContracts,
  ...moderationContracts,
};
type Contracts = typeof contracts;

export type CallableName = keyof Contracts;
export type RequestInput<Name extends CallableName> = z.input<Contracts[Name]['request']>;
export type ParsedRequest<Name extends CallableName> = z.output<Contracts[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<Contracts[Name]['response']>;

/** The server parses each request with these schemas, and the app parses each response. */
export const CALLABLE_CONTRACTS: {
  [Name in CallableName]: {
    request: z.ZodType<ParsedRequest<Name>>;
    response: z.ZodType<CallableResponse<Name>>;
  };
} = contracts;
