import path from 'node:path';

/** Returns the path of one of the challenge illustrations, such as "granite". */
export function getPhotoPath(name: string) {
  return path.resolve(__dirname, '../../server/content/illustrations', `${name}.jpg`);
}
