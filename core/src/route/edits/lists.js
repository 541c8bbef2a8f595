import * as z from 'zod';

/**
 * As `z.array`, but stops at the first bad entry. Zod would describe every fault, which for
 * 20,000 items takes a second.
 * @param {z.ZodType} entry
 * @param {number} max
 * @param {number} [min]
 */
export const listOf = (entry, max, min = 1) =>
  z
    .array(z.unknown())
    .min(min)
    .max(max)
    .transform((values, context) => {
      const parsed = [];
      for (const value of values) {
        const { data, error } = entry.safeParse(value);
        if (error) {
          const [issue] = error.issues;
          context.issues.push({ ...issue, path: [parsed.length, ...issue.path] });
          return z.NEVER;
        }
        parsed.push(data);
      }
      return parsed;
    });
