import { object, type InferType } from 'yup';

import { idSchema, nameSchema, timestampSchema } from './fields';

export const DEFAULT_FLOCK_NAME = 'My flock';

export const flockSchema = object({ id: idSchema, name: nameSchema, createdAt: timestampSchema });

export type Flock = InferType<typeof flockSchema>;
