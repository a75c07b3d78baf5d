// Draws the icons and splash images from logo.svg: node app/assets/brand/draw.mjs
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

const NIGHT = '#131F24';
const CLEAR = '#00000000';

const light = readFileSync(join(import.meta.dirname, 'logo.svg'), 'utf8');
const dark = light.replace('</svg>', `<style>.ink{fill:#F8FAFC}.page{stroke:${NIGHT}}</style></svg>`);

/** `share` is the part of the square's width that the logo takes. */
async function draw(file, svg, size, share, background) {
  const logo = await sharp(Buffer.from(svg), { density: 900 })
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input: logo }])
    .png({ palette: true })
    .toFile(join(import.meta.dirname, file));
}

await draw('icon.png', dark, 1024, 0.72, NIGHT);
// Android's launchers crop all but the middle 61%.
await draw('adaptive-icon.png', dark, 1024, 0.5, CLEAR);
await draw('splash-light.png', light, 600, 0.8, CLEAR);
await draw('splash-dark.png', dark, 600, 0.8, CLEAR);
await draw('../../public/apple-touch-icon.png', dark, 180, 0.72, NIGHT);
