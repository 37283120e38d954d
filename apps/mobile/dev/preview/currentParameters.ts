import { previewParametersSchema } from './parameters';

// The controls form also submits its empty fields.
const queryEntries = [...new URLSearchParams(location.search)].filter(([, value]) => value !== '');

export const parameters = previewParametersSchema.parse(Object.fromEntries(queryEntries));
