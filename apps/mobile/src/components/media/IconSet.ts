import createIconSet from '@expo/vector-icons/createIconSet';
import glyphMap from '../../../assets/icon-font.json';
import fontAsset from '../../../assets/icon-font.ttf';

/** The subset of Material Design Icons that `tools/icons/iconNames.ts` lists. */
export const IconSet = createIconSet(glyphMap, 'platesift-icons', fontAsset);
