export const photoSteps = ['front', 'nutrition', 'ingredients'] as const;
export type PhotoStep = (typeof photoSteps)[number];

/** The multipart field of each photo in `POST /contributions`. */
export const photoFieldNames = {
  front: 'frontPhoto',
  nutrition: 'nutritionPhoto',
  ingredients: 'ingredientsPhoto',
} as const satisfies Record<PhotoStep, string>;

export const maxPhotoBytes = 2 * 1024 * 1024;
export const maxPhotoPixels = 25_000_000;

/** The server stores photos with at most this many pixels on the longer side. */
export const maxPhotoSidePixels = 2048;

/** After this time the app stops polling and offers a retry or manual entry. */
export const extractionTimeoutMs = 60_000;
