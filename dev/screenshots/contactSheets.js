const path = require('node:path');

const COLUMN_COUNT = 5;
const IMAGES_PER_SHEET = 10;

function buildSheetHtml(images, imageWidth) {
  const figures = images.map(
    ({ name, png }) =>
      `<div>${name}<br><img width="${imageWidth}" src="data:image/png;base64,${png.toString('base64')}"></div>`,
  );
  return `<body style="display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto);
    gap: 10px; margin: 0; padding: 10px; background: #556; color: white; font: 14px sans-serif">
    ${figures.join('')}</body>`;
}

/** Writes `images` of `{ name, png }` side by side, as sheet-01.png and so on. */
async function writeContactSheets(browser, images, imageWidth, outputDirectory) {
  const page = await browser.newPage();
  for (let start = 0; start < images.length; start += IMAGES_PER_SHEET) {
    const sheetNumber = String(start / IMAGES_PER_SHEET + 1).padStart(2, '0');
    await page.setContent(
      buildSheetHtml(images.slice(start, start + IMAGES_PER_SHEET), imageWidth),
    );
    await page
      .locator('body')
      .screenshot({ path: path.join(outputDirectory, `sheet-${sheetNumber}.png`) });
  }
  await page.close();
}

module.exports = { writeContactSheets };
