/** Captures the scenes of scenes.js into screenshots/<variant>/. options.js lists the options. */
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { rmSync } = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const { chromium } = require('@playwright/test');

const buildBundle = require('../../e2e/support/buildBundle');
const { APP_URL, STACK_ENVIRONMENT } = require('../../e2e/support/stack');
const { findChromium } = require('../scripts/findChromium');
const { ROOT_DIRECTORY } = require('../stack');
const { writeContactSheets } = require('./contactSheets');
const { parseOptions } = require('./options');
const { openGroupPage, showScene } = require('./page');
const { SCENE_GROUPS } = require('./scenes');

const STACK_TIMEOUT_MS = 600_000;

function reportFailure(subject, error) {
  console.error(`${subject}: ${error.message}`);
  process.exitCode = 1;
}

function startStack() {
  return spawn(process.execPath, ['dev/start.js', '--reset', '--private-redis'], {
    cwd: ROOT_DIRECTORY,
    env: STACK_ENVIRONMENT,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

async function stopStack(stack) {
  if (stack?.kill('SIGTERM')) await once(stack, 'exit');
}

async function waitForApp(stack) {
  const deadline = Date.now() + STACK_TIMEOUT_MS;
  while (!(await fetch(`${APP_URL}/status`).catch(() => null))) {
    const isStarting = stack?.exitCode === null && Date.now() < deadline;
    if (!isStarting) throw new Error(`No stack answers at ${APP_URL}.`);
    await sleep(1000);
  }
  await buildBundle();
}

/** Returns the scenes that match `filter`, and the earlier scenes from which those continue. */
function selectScenes(group, filter) {
  const scenes = [];
  for (const [key, [scenePath, ...actions]] of Object.entries(group.scenes).reverse()) {
    const name = `${group.name}-${key}`;
    const isCaptured = filter.test(name);
    const isContinued = scenes[0]?.path === null;
    if (isCaptured || isContinued) scenes.unshift({ name, path: scenePath, actions, isCaptured });
  }
  return scenes;
}

/** A scene that fails is reported, and still captured to show the cause. */
async function captureGroup(browser, group, scenes, variant, outputDirectory) {
  const { session, ids } = await group.createUser();
  const page = await openGroupPage(browser, group, variant, session);
  page.on('pageerror', (error) => reportFailure(page.url(), error));
  const images = [];
  for (const scene of scenes) {
    await showScene(page, scene, { network: group.network, language: variant.language, ids }).catch(
      (error) => reportFailure(scene.name, error),
    );
    if (!scene.isCaptured) continue;
    const png = await page.screenshot({ path: path.join(outputDirectory, `${scene.name}.png`) });
    images.push({ name: scene.name, png });
  }
  await page.close();
  return images;
}

async function captureVariant(browser, selections, variant) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', variant.name);
  rmSync(outputDirectory, { recursive: true, force: true });
  const images = [];
  for (const { group, scenes } of selections) {
    images.push(...(await captureGroup(browser, group, scenes, variant, outputDirectory)));
  }
  await writeContactSheets(browser, images, variant.viewport.width, outputDirectory);
  console.log(`${images.length} screenshots in ${path.relative('.', outputDirectory)}`);
}

async function main() {
  const { filter, variants } = parseOptions();
  const selections = SCENE_GROUPS.map((group) => ({
    group,
    scenes: selectScenes(group, filter),
  })).filter(({ scenes }) => scenes.length > 0);
  if (selections.length === 0) throw new Error(`No scene matches --filter ${filter}.`);

  const browser = await chromium.launch({ executablePath: findChromium() });
  const stack = process.env.E2E_USE_DEV_STACK === '1' ? null : startStack();
  try {
    await waitForApp(stack);
    for (const variant of variants) await captureVariant(browser, selections, variant);
  } finally {
    await browser.close();
    await stopStack(stack);
  }
}

main().catch((error) => reportFailure('screenshots', error));
