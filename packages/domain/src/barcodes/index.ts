export { parseBarcode } from './parseBarcode';
