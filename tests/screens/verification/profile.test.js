import { fireEvent, screen } from 'expo-router/testing-library';
import { Button } from 'react-native';

import { createPage } from '../../support/fixtures';
import { advanceTime, renderApp, sendSocketEvent, server } from '../../support/renderApp';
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

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

const listSavedDetails = () => server.history.put.map(({ data }) => JSON.parse(data));

test('an empty form names each missing field and sends nothing', async () => {
  await renderProfile({ profile: EMPTY_PROFILE });

  await pressButton('Save');

  expect(screen.getByText('Choose your date of birth.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your phone number.')).toBeOnTheScreen();
  expect(listSavedDetails()).toEqual([]);
});

test('saving sends the details and leaves the screen', async () => {
  server.onPut('/profile').reply(200, PROFILE);
  await renderProfile();

  await typeText('City', 'Leeds');
  await pressButton('Save');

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

  await pressButton(/^Date of birth/);
  await pressButton(/2533/);
  await pressButton('Save');

  expect(listSavedDetails()[0].dob).toBe('1990-05-20');
});

test('the country list can be searched', async () => {
  await renderProfile();

  await pressButton(/^Country of residence/);
  await typeText('Search countries', 'thai');
  fireEvent.press(screen.getByRole('radio', { name: 'Thailand' }));
  await pressButton('Save');

  expect(listSavedDetails()[0].country).toBe('TH');
});

test.each([
  [{ reason: 'invalid_phone' }, /isn’t a valid phone number/],
  [{ reason: 'invalid_input', details: { fields: { firstName: [''] } } }, /without digits/],
  [{ reason: 'rate_limited' }, /Too many attempts/],
])('the refusal %j is shown and the typed text stays', async (refusal, expectedMessage) => {
  server.onPut('/profile').reply(422, refusal);
  await renderProfile();

  await typeText('Phone number', '123');
  await pressButton('Save');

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

  await typeText('City', 'Leeds');
  await pressButton('Save');
  expect(listSavedDetails()).toEqual([]);
  await pressButton('Save changes');

  expect(listSavedDetails()).toHaveLength(1);
});

test('a refetch keeps the typed text', async () => {
  await renderProfile();
  await typeText('City', 'Leeds');

  server.onGet('/profile').reply(200, { ...PROFILE, postcode: 'N1 1AA' });
  await sendSocketEvent('changed', { resource: 'profile' });
  await advanceTime();

  expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('N1 1AA');
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Leeds');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('leaving with unsaved changes asks first', async () => {
  await renderProfile();
  await typeText('City', 'Leeds');

  await pressButton('Back');
  expect(screen).toHavePathname('/profile');
  await pressButton('Discard');

  expect(screen).not.toHavePathname('/profile');
});
