import * as z from 'zod';
import { isCurrencyCode } from '../utils/currencies';
import { createTextSchema, dateSchema, TEXT_RULES } from './fields';

export const currencyCodeSchema = z.string().refine(isCurrencyCode);

export const saleSchema = z.object({
  buyerName: createTextSchema(TEXT_RULES.buyerName),
  buyerContact: createTextSchema(TEXT_RULES.buyerContact),
  priceMinor: z.int().nonnegative(),
  currency: currencyCodeSchema,
  soldOn: dateSchema,
});

export type Sale = z.infer<typeof saleSchema>;
