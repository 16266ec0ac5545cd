import fs from 'node:fs';
import path from 'node:path';
import type { ShippedPackage } from './packages';

const LICENCE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

const EXPO_NOTICE = 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)';
const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** The copyright notices of the MIT-licensed packages that are published without a licence file. */
const MIT_COPYRIGHT_NOTICES: Record<string, string> = {
  '@expo/ui': EXPO_NOTICE,
  '@react-native-community/slider': 'Copyright (c) 2019 callstack',
  '@react-native/assets-registry': META_NOTICE,
  '@react-native/js-polyfills': META_NOTICE,
  '@react-native/normalize-colors': META_NOTICE,
  '@react-native/virtualized-lists': META_NOTICE,
  'expo-router': EXPO_NOTICE,
  'metro-runtime': META_NOTICE,
  'standard-navigation': 'Copyright (c) Satyajit Sahoo',
};

/** Splits text at blank lines and horizontal rules, and removes the hard line wraps. */
export function splitParagraphs(text: string): string[] {
  return text
    .replace(/^[ \t]*[-=]{3,}[ \t]*$/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

function readLicenceText({ name, licence, directory }: ShippedPackage): string {
  const texts = fs
    .readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => fs.readFileSync(path.join(directory, fileName), 'utf8'));
  if (texts.length > 0) return texts.join('\n\n');

  const notice = MIT_COPYRIGHT_NOTICES[name];
  if (licence !== 'MIT' || !notice) {
    throw new Error(
      `Package ${name} (${licence}) has no licence file and no entry in MIT_COPYRIGHT_NOTICES`,
    );
  }
  const terms = fs.readFileSync(path.join(__dirname, 'mit-terms.txt'), 'utf8');
  return `MIT License\n\n${notice}\n\n${terms}`;
}

/** Most licences differ only in their copyright notice, so each paragraph is stored once. */
export function createLicenceCatalog(packages: ShippedPackage[]) {
  const paragraphs: string[] = [];
  const libraries = packages.map((shippedPackage) => ({
    name: shippedPackage.name,
    licence: shippedPackage.licence,
    paragraphIndexes: splitParagraphs(readLicenceText(shippedPackage)).map((paragraph) => {
      if (!paragraphs.includes(paragraph)) paragraphs.push(paragraph);
      return paragraphs.indexOf(paragraph);
    }),
  }));
  return { libraries, paragraphs };
}
