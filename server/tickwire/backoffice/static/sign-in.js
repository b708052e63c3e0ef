/** Renders Google's button and posts the ID token that it returns. */
const container = document.getElementById('google-button');
const form = document.getElementById('sign-in');

function submitIdToken({ credential }) {
  form.elements.id_token.value = credential;
  form.submit();
}

const googleIdentity = window.google?.accounts.id;
if (googleIdentity) {
  const { clientId, hostedDomain } = container.dataset;
  googleIdentity.initialize({ client_id: clientId, hd: hostedDomain, callback: submitIdToken });
  googleIdentity.renderButton(container, { size: 'large', shape: 'pill', width: 280 });
} else {
  document.getElementById('google-unavailable').hidden = false;
}
