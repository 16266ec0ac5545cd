// Renders the app icons in assets/ from art/brand/. The icons are committed.
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { drawComposition } from './pictures/draw-composition';
import { renderPng } from './pictures/rasterize';
import { ASSETS_DIRECTORY } from './support/paths';
import { runScript } from './support/run-script';

const ICON_SIZE = 1024;
const ICON_BACKGROUND = '#FFF8EC';
/** Android's safe zone is a centred circle with 66/108 of the icon's width as its diameter. */
const SAFE_ZONE_SCALE = 0.56;

const ICONS = [
  { id: 'icon', source: 'brand:bird', scale: 0.84, background: ICON_BACKGROUND },
  { id: 'adaptive-icon', source: 'brand:bird', scale: SAFE_ZONE_SCALE },
  { id: 'monochrome-icon', source: 'brand:bird-monochrome', scale: SAFE_ZONE_SCALE },
  { id: 'splash-icon', source: 'brand:bird', scale: 0.9 },
];

async function buildIcons(): Promise<void> {
  fs.mkdirSync(ASSETS_DIRECTORY, { recursive: true });
  for (const { id, source, scale, background } of ICONS) {
    const markup = drawComposition({ id, layers: [{ source, scale }] });
    const image = sharp(await renderPng(id, markup, ICON_SIZE));
    // flatten() also removes the alpha channel, which the App Store rejects.
    if (background) image.flatten({ background });
    const filePath = path.join(ASSETS_DIRECTORY, `${id}.png`);
    await image.png({ compressionLevel: 9 }).toFile(filePath);
    console.log(filePath);
  }
}

runScript(buildIcons);
