import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { photoUrlSchema } from './fields';

/** A photo's `url` is a path on its server, so it outlives a change of the server's address. */
export const thumbnailUrl = (photoUrl: string): string => `${photoUrl}/thumbnail`;

export const photoEndpoints = {
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    summary: 'Upload a photo for an item or a business',
    access: 'user',
    upload: 'photo',
    reply: z.object({ url: photoUrlSchema }),
  },
} as const satisfies Record<string, Endpoint>;
