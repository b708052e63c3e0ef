export const DOCUMENT_KINDS = ['identity', 'address'];
export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

const PROVED_FIELDS = {
  identity: ['firstName', 'lastName', 'dob'],
  address: ['firstName', 'lastName', 'country', 'addressLine', 'city', 'postcode'],
};

/** A PNG is converted only when it is too large, because JPEG turns transparency black. */
export function isCompressiblePhoto({ mimeType, size }) {
  return mimeType === 'image/jpeg' || (mimeType === 'image/png' && size > MAX_FILE_BYTES);
}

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

/** Ignores what the server ignores: letter case, repeated spaces and a postcode's separators. */
function normalizeField(name, value) {
  const text = value.normalize().trim().replace(/\s+/g, ' ').toLowerCase();
  return name === 'postcode' ? text.replace(/[ -]/g, '') : text;
}

/** Returns the kinds of the documents that saving `details` over `profile` withdraws. */
export function listOutdatedKinds(profile, details, documents) {
  const isChanged = (name) =>
    normalizeField(name, details[name]) !== normalizeField(name, profile[name]);
  return DOCUMENT_KINDS.filter(
    (kind) =>
      isDocumentLocked(findDocument(documents, kind)) && PROVED_FIELDS[kind].some(isChanged),
  );
}
