export const DOCUMENT_KINDS = ['identity', 'address'];
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

const FIELDS_ON_PROOF_OF_ADDRESS = [
  'firstName',
  'lastName',
  'country',
  'addressLine',
  'city',
  'postcode',
];

export function findDocument(documents, kind) {
  return documents.find((document) => document.kind === kind);
}

/** A document under review or approved cannot be replaced. */
export function isDocumentLocked(document) {
  return document?.status === 'under_review' || document?.status === 'approved';
}

/** Returns `{ name, status }` for the profile and each document; an empty one is `missing`. */
export function listSteps(profile, documents) {
  return [
    { name: 'profile', status: profile.complete ? 'approved' : 'missing' },
    ...DOCUMENT_KINDS.map((kind) => ({
      name: kind,
      status: findDocument(documents, kind)?.status ?? 'missing',
    })),
  ];
}

/** Returns `approved`, `rejected`, `under_review` when only the reviewer has to act, or `missing`. */
export function getOverallStatus(steps) {
  if (steps.some(({ status }) => status === 'rejected')) return 'rejected';
  if (steps.every(({ status }) => status === 'approved')) return 'approved';
  return steps.every(isDocumentLocked) ? 'under_review' : 'missing';
}

/** True when saving `details` over `profile` makes the server ask for a new proof of address. */
export function isNewProofOfAddressNeeded(profile, details, documents) {
  return (
    isDocumentLocked(findDocument(documents, 'address')) &&
    FIELDS_ON_PROOF_OF_ADDRESS.some((name) => details[name].trim() !== profile[name])
  );
}
