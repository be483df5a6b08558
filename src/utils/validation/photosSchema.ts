import * as z from 'zod';

import {i18next} from '../../i18n';

const photoSchema = z.object({
  id: z.string(),
  previewUri: z.string(),
  /** The server's image key. It is null until the upload succeeds. */
  key: z.string().nullable(),
});

export type Photo = z.infer<typeof photoSchema>;

/** Gives the image keys in display order, and refuses a pending or failed upload. */
export const photosSchema = z
  .array(photoSchema)
  .refine(photos => photos.every(photo => photo.key !== null), {
    error: () => i18next.t('catalogEditor.photos.unfinished'),
  })
  .transform(photos => photos.flatMap(photo => photo.key ?? []));
