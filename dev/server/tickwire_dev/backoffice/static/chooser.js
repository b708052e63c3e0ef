/** Implements the two Google Identity Services calls that the staff sign-in page makes. */
(() => {
  const ID_TOKEN_URL = new URL('id-token', document.currentScript.src);
  const CHOOSER_HTML = `
    <form class="stack" style="width: 280px; text-align: start">
      <div class="field">
        <label for="test-login">Test login</label>
        <input id="test-login" name="email" type="email" value="staff@example.test" required
          list="test-logins" pattern=".+@example\\.test" title="An address at example.test">
        <datalist id="test-logins">
          <option value="staff@example.test">All roles</option>
          <option value="verified@example.test">No role</option>
        </datalist>
      </div>
      <button class="button primary">Sign in with Google</button>
    </form>`;
  let handleCredential;

  async function issueCredential(event) {
    event.preventDefault();
    const response = await fetch(ID_TOKEN_URL, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email: event.target.elements.email.value }),
    });
    handleCredential({ credential: (await response.json()).idToken });
  }

  function initialize({ callback }) {
    handleCredential = callback;
  }

  function renderButton(container) {
    container.innerHTML = CHOOSER_HTML;
    container.addEventListener('submit', issueCredential);
  }

  window.google = { accounts: { id: { initialize, renderButton } } };
})();
