import * as v from 'valibot';

import { finiteNumberSchema } from '../../utils/schemas';
import { createRecordSlice } from '../recordSlice';

/** By module serial: the changes since a visit that the user has marked as seen. */
export const parameterReviews = createRecordSlice({
  name: 'parameterReviews',
  version: 1,
  schema: v.object({ detectionTimesMs: v.array(finiteNumberSchema) }),
});
