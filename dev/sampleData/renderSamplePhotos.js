// Renders photos/*.svg to JPEG, as base64 in samplePhotos.json, which both Node and the browser can import.
// After changing a drawing, run: node -r @babel/register dev/sampleData/renderSamplePhotos.js
const fs = require('fs');
const path = require('path');
const { pathToFileURL } = require('url');
const { launchBrowser } = require('../../test/browser/launchBrowser');

const SIZE = { width: 800, height: 600 };
const SOURCE_DIRECTORY = path.join(__dirname, 'photos');
const OUTPUT_FILE = path.join(__dirname, 'samplePhotos.json');

async function main() {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: SIZE });
  const photos = [];
  for (const fileName of fs.readdirSync(SOURCE_DIRECTORY).sort()) {
    await page.goto(pathToFileURL(path.join(SOURCE_DIRECTORY, fileName)).href);
    const jpeg = await page.screenshot({ type: 'jpeg', quality: 78 });
    photos.push({
      name: path.parse(fileName).name,
      ...SIZE,
      base64: jpeg.toString('base64'),
    });
  }
  await browser.close();
  fs.writeFileSync(OUTPUT_FILE, `${JSON.stringify(photos, null, 2)}\n`);
}

main();
