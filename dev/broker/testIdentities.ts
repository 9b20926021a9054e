export interface TestIdentity {
  /** The `sub` claim. */
  pseudonymId: string;
  displayName: string;
}

/** Sent in every ID token and UserInfo response. Its date, 31 February, belongs to nobody. */
export const TEST_CPR_NUMBER = '3102994821';

export const TEST_PIN = '1234';

/** The members whom the dev server seeds with `TEST_PIN`. */
export const testIdentities = {
  freja: { pseudonymId: 'test-freja', displayName: 'Freja Lund' },
  mads: { pseudonymId: 'test-mads', displayName: 'Mads Krogh' },
  amina: { pseudonymId: 'test-amina', displayName: 'Amina Hassan' },
  jonas: { pseudonymId: 'test-jonas', displayName: 'Jonas Berg' },
  karen: { pseudonymId: 'test-karen', displayName: 'Karen Lund' },
  anneSofie: {
    pseudonymId: 'test-anne-sofie',
    displayName: 'Anne-Sofie Østergaard Bjerregaard',
  },
} satisfies Record<string, TestIdentity>;
