/** Draws the app icon, the splash image and the glyph of Android's adaptive and status icons. */
const path = require('node:path');

const { chromium } = require('@playwright/test');

const { dark } = require('../../src/constants/colors');
const { findChromium } = require('./findChromium');

const PULSE_PATH = 'M0 50H24L39 10L61 90L76 50H100';
const IMAGES = [
  { name: 'icon', size: 1024, fill: dark.accent, stroke: dark.onAccent, margin: 36, radius: 0 },
  { name: 'splash', size: 512, fill: dark.accent, stroke: dark.onAccent, margin: 36, radius: 48 },
  { name: 'glyph', size: 1024, fill: 'none', stroke: dark.onAccent, margin: 66, radius: 0 },
  { name: 'notification', size: 96, fill: 'none', stroke: dark.white, margin: 10, radius: 0 },
];

function drawImage({ fill, stroke, margin, radius }) {
  const side = 100 + 2 * margin;
  return `<body style="margin:0"><svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">
    <rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${radius}" fill="${fill}"/>
    <path d="${PULSE_PATH}" fill="none" stroke="${stroke}" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
  </svg></body>`;
}

async function main() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const image of IMAGES) {
    const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
    await page.setContent(drawImage(image));
    await page.screenshot({
      path: path.join(__dirname, `../../assets/${image.name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

main();
