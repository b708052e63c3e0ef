/** Replaces Google's account chooser with one of test logins. */
import axios from 'axios';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View } from 'react-native';
import { create } from 'zustand';

import { light } from '../../src/constants/colors';
import { STAND_IN_URL } from './addresses';

const TEST_LOGINS = {
  'new@example.test': 'Starts empty',
  'verified@example.test': 'Verified, with a live account of 100 USD',
  'positions@example.test': 'Has a live account with three open positions',
  'staff@example.test': 'Has every back-office role',
};

const useChooserStore = create(() => ({ resolveChoice: null }));

export const testSignIn = {
  async requestIdToken() {
    const email = await new Promise((resolveChoice) => useChooserStore.setState({ resolveChoice }));
    useChooserStore.setState({ resolveChoice: null });
    if (!email) return null;
    const { data } = await axios.post(`${STAND_IN_URL}/google/id-token`, { email });
    return data.idToken;
  },
  async signOut() {},
};

export function TestLoginChooser() {
  const resolveChoice = useChooserStore((state) => state.resolveChoice);
  const [typedEmail, setTypedEmail] = useState('');
  if (!resolveChoice) return null;

  return (
    <View style={styles.backdrop}>
      <View style={styles.dialog}>
        <Text style={styles.title}>Choose a test login</Text>
        {Object.entries(TEST_LOGINS).map(([email, description]) => (
          <Pressable
            key={email}
            role="button"
            aria-label={email}
            style={styles.row}
            onPress={() => resolveChoice(email)}
          >
            <Text style={styles.email}>{email}</Text>
            <Text style={styles.description}>{description}</Text>
          </Pressable>
        ))}
        <TextInput
          placeholder="Any other @example.test address"
          placeholderTextColor={light.textSecondary}
          inputMode="email"
          autoCapitalize="none"
          style={styles.row}
          value={typedEmail}
          onChangeText={setTypedEmail}
          onSubmitEditing={() => resolveChoice(typedEmail)}
        />
        <Pressable role="button" style={styles.cancel} onPress={() => resolveChoice(null)}>
          <Text style={styles.email}>Cancel</Text>
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 24,
    backgroundColor: `${light.black}99`,
  },
  dialog: { gap: 8, padding: 20, borderRadius: 20, backgroundColor: light.card },
  title: { marginBottom: 8, fontSize: 18, fontWeight: '700', color: light.text },
  row: { padding: 14, borderRadius: 12, backgroundColor: light.inset, color: light.text },
  email: { fontSize: 15, fontWeight: '600', color: light.text },
  description: { fontSize: 13, color: light.textSecondary },
  cancel: { alignItems: 'center', padding: 12 },
});
