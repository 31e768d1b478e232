import { z } from 'zod';
import { idSchema, MAX_PAGE_SIZE } from '../validation/index.js';

export const markReadSchema = z.object({ ids: z.array(idSchema).min(1).max(MAX_PAGE_SIZE) });
