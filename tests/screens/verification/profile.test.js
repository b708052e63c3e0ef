import { screen } from 'expo-router/testing-library';
import { Button } from 'react-native';

import { createPage } from '../../support/fixtures';
import {
  advanceTime,
  press,
  renderApp,
  sendSocketEvent,
  server,
  type,
} from '../../support/renderApp';
import {
  createDocument,
  DETAILS,
  EMPTY_PROFILE,
  PROFILE,
} from '../../support/verificationFixtures';

async function renderProfile({ profile = PROFILE, documents = [], ...options } = {}) {
  server.onGet('/profile').reply(200, profile);
  server.onGet('/documents').reply(200, createPage(documents));
  return renderApp('/profile', { signedIn: true, ...options });
}

async function correctApprovedName() {
  const documents = [createDocument('identity', 'approved'), createDocument('address', 'approved')];
  await renderProfile({ profile: { ...PROFILE, identityLocked: true }, documents });
  await press('Correct');
  await type('Last name', 'Klient');
  await press('Save');
}

const listSavedDetails = () => server.history.put.map(({ data }) => JSON.parse(data));

test('an empty form names each missing field and sends nothing', async () => {
  await renderProfile({ profile: EMPTY_PROFILE });

  await press('Save');

  expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your phone number.')).toBeOnTheScreen();
  expect(listSavedDetails()).toEqual([]);
});

test('saving sends the details and leaves the screen', async () => {
  server.onPut('/profile').reply(200, PROFILE);
  await renderProfile();

  await type('City', 'Leeds');
  await press('Save');

  expect(listSavedDetails()).toEqual([{ ...DETAILS, city: 'Leeds' }]);
  expect(screen).not.toHavePathname('/profile');
});

test('a birth date picked in the Buddhist year 2533 is sent as 1990', async () => {
  const pickedDate = new Date(1990, 4, 20);
  const displayedYear = pickedDate.toLocaleDateString('th-TH-u-ca-buddhist', { year: 'numeric' });
  const DatePicker = ({ onChange }) => (
    <Button title={displayedYear} onPress={() => onChange(pickedDate)} />
  );
  await renderProfile({ services: { DatePicker } });

  await press(/^Date of birth/);
  await press(/2533/);
  await press('Save');

  expect(listSavedDetails()[0].dob).toBe('1990-05-20');
});

test.each([
  ['thai', 'Thailand', 'TH'],
  ['UK', 'United Kingdom', 'GB'],
  ['USA', 'United States', 'US'],
  ['UAE', 'United Arab Emirates', 'AE'],
])('the country search for "%s" finds %s', async (query, name, expectedCode) => {
  await renderProfile({ profile: { ...PROFILE, country: 'FR' } });

  await press(/^Country of residence/);
  await type('Search countries', query);
  await press(name, 'radio');
  await press('Save');

  expect(listSavedDetails()[0].country).toBe(expectedCode);
});

test.each([
  [{ reason: 'invalid_phone' }, /isn’t a valid phone number/],
  [{ reason: 'invalid_input', details: { fields: { firstName: [''] } } }, /without digits/],
  [{ reason: 'rate_limited' }, /Too many attempts/],
])('the refusal %j is shown and the typed text stays', async (refusal, expectedMessage) => {
  server.onPut('/profile').reply(422, refusal);
  await renderProfile();

  await type('Phone number', '123');
  await press('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('123');
});

test('name and date of birth are disabled while the identity is locked', async () => {
  await renderProfile({ profile: { ...PROFILE, identityLocked: true } });

  expect(screen.getByLabelText('First name')).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Date of birth/ })).toBeDisabled();
  expect(screen.getByLabelText('City')).toBeEnabled();
});

test('changing a proven address is saved only after a confirmation', async () => {
  await renderProfile({ documents: [createDocument('address', 'approved')] });

  await type('City', 'Leeds');
  await press('Save');
  expect(listSavedDetails()).toEqual([]);
  await press('Save changes');

  expect(listSavedDetails()).toHaveLength(1);
});

test('a postcode in another letter case is saved without a confirmation', async () => {
  await renderProfile({ documents: [createDocument('address', 'approved')] });

  await type('Postcode', 'ec1a1aa');
  await press('Save');

  expect(listSavedDetails()).toHaveLength(1);
});

test('correcting an approved name asks for a confirmation that names the new proofs', async () => {
  await correctApprovedName();

  expect(screen.getByText('You’ll need new proofs of identity and address')).toBeOnTheScreen();
  expect(listSavedDetails()).toEqual([]);
});

test('a confirmed correction replaces the identity and opens Verification', async () => {
  server.onPut('/profile').reply(200, PROFILE);
  await correctApprovedName();

  await press('Save changes');

  expect(listSavedDetails()).toEqual([{ ...DETAILS, lastName: 'Klient', replaceIdentity: true }]);
  expect(screen).toHavePathname('/verification');
});

test('a refetch keeps the typed text', async () => {
  await renderProfile();
  await type('City', 'Leeds');

  server.onGet('/profile').reply(200, { ...PROFILE, postcode: 'N1 1AA' });
  await sendSocketEvent('changed', { resource: 'profile' });
  await advanceTime();

  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('N1 1AA');
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Leeds');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('leaving with unsaved changes asks for a confirmation', async () => {
  await renderProfile();
  await type('City', 'Leeds');

  await press('Back');
  expect(screen).toHavePathname('/profile');
  await press('Discard');

  expect(screen).not.toHavePathname('/profile');
});

test('a country without a bundled flag shows its emoji', async () => {
  await renderProfile({ profile: { ...PROFILE, country: 'KE' } });

  expect(screen.getByText('🇰🇪', { includeHiddenElements: true })).toBeOnTheScreen();
});
