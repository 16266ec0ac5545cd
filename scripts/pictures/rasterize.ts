import sharp, { type Sharp } from 'sharp';
import { createSvgDocument } from './svg';

export const WEBP_OPTIONS = { quality: 80, alphaQuality: 80, effort: 4 };

async function rasterizeMarkup(
  id: string,
  markup: string,
  pixelSize: number,
  setFormat: (image: Sharp) => Sharp,
): Promise<Buffer> {
  try {
    return await setFormat(sharp(Buffer.from(createSvgDocument(markup, pixelSize)))).toBuffer();
  } catch (error) {
    throw new Error(`Cannot rasterize "${id}": ${String(error)}`, { cause: error });
  }
}

export function renderPng(id: string, markup: string, pixelSize: number): Promise<Buffer> {
  return rasterizeMarkup(id, markup, pixelSize, (image) => image.png());
}

export function renderWebp(id: string, markup: string, pixelSize: number): Promise<Buffer> {
  return rasterizeMarkup(id, markup, pixelSize, (image) => image.webp(WEBP_OPTIONS));
}
