import sharp, { type Sharp } from 'sharp';
import { createSvgDocument } from './svg';

function rasterizeMarkup(markup: string, pixelSize: number): Sharp {
  return sharp(Buffer.from(createSvgDocument(markup, pixelSize)));
}

export function renderPng(id: string, markup: string, pixelSize: number): Promise<Buffer> {
  return encodeImage(id, () => rasterizeMarkup(markup, pixelSize).png());
}

async function encodeImage(id: string, createImage: () => Sharp): Promise<Buffer> {
  try {
    return await createImage().toBuffer();
  } catch (error) {
    throw new Error(`Composition "${id}": ${String(error)}`, { cause: error });
  }
}
