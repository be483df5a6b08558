import {buildTextSchema} from './fields';

const MAX_DESCRIPTION_LENGTH = 4000;

/** An optional description or bio. */
export const descriptionSchema = buildTextSchema(MAX_DESCRIPTION_LENGTH);
