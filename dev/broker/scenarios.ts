import { randomInt, randomUUID } from 'node:crypto';
import { testIdentities, type TestIdentity } from './testIdentities';

export const SUBSTANTIAL_ASSURANCE =
  'https://data.gov.dk/concept/core/nsis/Substantial';
export const LOW_ASSURANCE = 'https://data.gov.dk/concept/core/nsis/Low';

/** The token endpoint never responds for this account. */
export const UNRESPONSIVE_ACCOUNT_ID = 'test-unresponsive';

type Outcome =
  | { identity: TestIdentity; assurance?: string }
  | { error: string; error_description: string };

/** One button on the broker's page. */
export interface Scenario {
  id: string;
  label: string;
  detail?: string;
  createOutcome: () => Outcome;
}

const FIRST_NAMES = ['Ida', 'Emil', 'Clara', 'Noah', 'Alma', 'Søren', 'Liv'];
const LAST_NAMES = ['Holm', 'Dahl', 'Friis', 'Kjær', 'Bach', 'Vang', 'Juhl'];

function createIdentity(displayName: string): TestIdentity {
  return { pseudonymId: randomUUID(), displayName };
}

function createRandomName(): string {
  return [FIRST_NAMES, LAST_NAMES]
    .map(names => names[randomInt(names.length)])
    .join(' ');
}

export const memberScenarios: Scenario[] = Object.entries(testIdentities).map(
  ([id, identity]) => ({
    id,
    label: identity.displayName,
    createOutcome: () => ({ identity }),
  }),
);

export const newMemberScenarios: Scenario[] = [
  {
    id: 'newMember',
    label: 'New member',
    detail: 'A different person each time',
    createOutcome: () => ({ identity: createIdentity(createRandomName()) }),
  },
  {
    id: 'nameProtected',
    label: 'Name-protected member',
    detail: 'Verified, but with no name to show',
    createOutcome: () => ({
      identity: createIdentity('NAVNE & ADRESSEBESKYTTET'),
    }),
  },
];

export const failureScenarios: Scenario[] = [
  {
    id: 'refusal',
    label: 'Refuse',
    detail: 'The identity is not verified',
    createOutcome: () => ({
      error: 'access_denied',
      error_description: 'mitid_identity_not_verified',
    }),
  },
  {
    id: 'lowAssurance',
    label: 'Password only',
    detail: 'Too weak a check for Bavn',
    createOutcome: () => ({
      identity: createIdentity(createRandomName()),
      assurance: LOW_ASSURANCE,
    }),
  },
  {
    id: 'hang',
    label: 'Hang',
    detail: 'No answer. Bavn gives up after 15 seconds',
    createOutcome: () => ({
      identity: {
        pseudonymId: UNRESPONSIVE_ACCOUNT_ID,
        displayName: createRandomName(),
      },
    }),
  },
];

export const cancelScenario: Scenario = {
  id: 'cancel',
  label: 'Cancel',
  createOutcome: () => ({
    error: 'access_denied',
    error_description: 'mitid_user_aborted',
  }),
};

export function findScenario(id: string | null): Scenario | undefined {
  return [
    ...memberScenarios,
    ...newMemberScenarios,
    ...failureScenarios,
    cancelScenario,
  ].find(scenario => scenario.id === id);
}
