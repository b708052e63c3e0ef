import { getOverallStatus, listSteps } from '../../../src/utils/verification/verification';
import { createDocument, PROFILE } from '../../support/verificationFixtures';

test.each([
  ['approved', 'approved', 'approved'],
  ['approved', 'under_review', 'under_review'],
  ['under_review', 'uploaded', 'missing'],
  ['approved', null, 'missing'],
  ['rejected', 'under_review', 'rejected'],
])('identity %s and address %s is %s overall', (identityStatus, addressStatus, expectedStatus) => {
  const documents = [createDocument('identity', identityStatus)];
  if (addressStatus) documents.push(createDocument('address', addressStatus));

  expect(getOverallStatus(listSteps(PROFILE, documents))).toBe(expectedStatus);
});
