export const DETAILS = {
  firstName: 'Test',
  lastName: 'Client',
  dob: '1990-01-15',
  country: 'GB',
  phone: '+442079460000',
  addressLine: '1 Test Street',
  city: 'London',
  postcode: 'EC1A 1AA',
};

export const PROFILE = { ...DETAILS, complete: true, identityLocked: false };

export const EMPTY_PROFILE = {
  ...Object.fromEntries(Object.keys(DETAILS).map((name) => [name, ''])),
  dob: null,
  complete: false,
  identityLocked: false,
};

export function createDocument(kind, status, overrides = {}) {
  return {
    id: `${kind}-1`,
    kind,
    status,
    fileUri: `/api/documents/${kind}-1/file`,
    fileName: `${kind}.jpg`,
    mime: 'image/jpeg',
    sizeBytes: 1_258_291,
    reason: null,
    updatedAt: '2027-01-05T12:00:00Z',
    ...overrides,
  };
}
