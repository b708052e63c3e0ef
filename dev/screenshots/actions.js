/** The actions of a scene. Each finds its control by translation key, so in every language. */
const english = require('../../src/i18n/locales/en.json');

const readKey = (translation, key) =>
  key.split('.').reduce((node, part) => node?.[part], translation);

/** Matches a name that starts with the text of `key`; a placeholder matches anything. */
function buildNamePattern(key, language) {
  const translation = require(`../../src/i18n/locales/${language}.json`);
  const text = readKey(translation, key) ?? readKey(english, key);
  if (!text) throw new Error(`The translation key ${key} is not in en.json.`);
  const literals = text.split(/{{\w+}}/).map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'));
  return new RegExp(`^${literals.join('.+').replace(/\s/g, '\\s')}($|[, ])`);
}

/** The last match is the one in the topmost sheet or screen. */
function findControl(page, role, name) {
  return page.getByRole(role, { name }).last();
}

function press(key, role = 'button') {
  return (page, language) => findControl(page, role, buildNamePattern(key, language)).click();
}

/** For a `name` that no language translates, such as a symbol. */
function pressNamed(name, role = 'button') {
  return (page) => findControl(page, role, name).click();
}

function fill(key, text, role = 'textbox') {
  return (page, language) => findControl(page, role, buildNamePattern(key, language)).fill(text);
}

async function scrollToEnd(page) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 4000);
}

module.exports = { fill, press, pressNamed, scrollToEnd };
