// Takes the README's screenshots from the built browser app.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { startApp } from '../e2e/support/app';
import { qrPng } from '../test/core/pictures';

const FOLDER = 'docs/screenshots';
const ANIMATION_MS = 400;

mkdirSync(FOLDER, { recursive: true });
// Too blurred to read, so that the viewfinder stays up.
const app = await startApp({
  camera: [
    await sharp(await qrPng('https://example.org/menu', 7))
      .blur(9)
      .toBuffer(),
  ],
});

async function shoot(name: string): Promise<void> {
  await app.page.waitForTimeout(ANIMATION_MS);
  await sharp(await app.page.screenshot())
    .png({ palette: true })
    .toFile(`${FOLDER}/${name}.png`);
}

await app.page
  .locator('video')
  .evaluate(video => new Promise(resolve => (video as HTMLVideoElement).requestVideoFrameCallback(resolve)));
await shoot('scan');
const scans = {
  wifi: 'WIFI:T:WPA;S:Harbour Cafe;P:quiet-otter-71;;',
  payment: 'BCD\n002\n1\nSCT\n\nMusterverein Grün e.V.\nDE97999999990000012345\nEUR12.50\n\n\nBeitrag 2027',
  danger: 'https://paypal.com.secure-login.example/signin',
  safe: 'https://www.example.org/menu?utm_source=poster',
};
for (const [name, text] of Object.entries(scans)) {
  await app.scanPhoto(text);
  await app.button('Pin').waitFor();
  await shoot(name);
  await app.tap('Close');
}
await app.tab('History');
await shoot('history');
await app.tab('Create');
await app.pick('Wi-Fi');
await app.field('Network name').fill('Harbour Cafe');
await app.field('Password').fill('quiet-otter-71');
await shoot('create');
await app.tab('Settings');
await shoot('settings');
const faults = await app.stop();
if (faults.length > 0) throw new Error(faults.join('\n'));
