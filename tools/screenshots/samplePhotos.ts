import { join } from 'node:path';
import sharp from 'sharp';
import { PREVIEW_DIRECTORY } from '../dev/projects';

export { renderLabelPhoto } from '../../apps/server/test/labelImages';

export function renderSamplePhoto(name: 'meal' | 'fridge'): Promise<Buffer> {
  return sharp(join(PREVIEW_DIRECTORY, `public/samples/${name}.svg`))
    .jpeg()
    .toBuffer();
}
