import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const ART_DIRECTORY = path.join(PROJECT_DIRECTORY, 'art');
export const COMPOSITIONS_DIRECTORY = path.join(ART_DIRECTORY, 'compositions');
export const ASSETS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'content');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output');
