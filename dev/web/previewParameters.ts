import * as z from 'zod';
import { BILLING_MODES } from '../fakeBilling';
import { WRITE_FAILURE_MODES } from '../faultInjector';

const previewParametersSchema = z.object({
  pourCount: z.coerce.number().int().nonnegative().optional(),
  entitlementStatus: z.literal('active').optional(),
  billingMode: z.enum(BILLING_MODES).default('succeed'),
  writeFailureMode: z.enum(WRITE_FAILURE_MODES).optional(),
  readFailureMode: z.literal('fail').optional(),
  photoPermission: z.literal('denied').optional(),
  safeArea: z.enum(['none', 'smallPhone', 'phone', 'tablet']).default('none'),
});

export const previewParameters = previewParametersSchema.parse(
  Object.fromEntries(new URLSearchParams(window.location.search)),
);
