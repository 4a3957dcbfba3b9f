import * as v from 'valibot';
import { fail, ok, type Result } from '../result';

/** A message for each field of a form that needs fixing. */
export type FormErrors<Draft> = Partial<Record<keyof Draft, string>>;

export function messageFor(schema: v.GenericSchema, value: unknown): string | undefined {
  return v.safeParse(schema, value, { abortEarly: true }).issues?.[0].message;
}

export function hasErrors(errors: Record<string, string | undefined>): boolean {
  return Object.values(errors).some((message) => message !== undefined);
}

/** Reads a form whose fields are exactly a schema's. */
export function readForm<Output>(
  schema: v.GenericSchema<unknown, Output>,
  draft: unknown,
): Result<Output, FormErrors<Output>> {
  const parsed = v.safeParse(schema, draft, { abortPipeEarly: true });
  if (parsed.success) return ok(parsed.output);
  return fail(
    Object.fromEntries(
      parsed.issues.map((issue) => [issue.path?.[0]?.key, issue.message]),
    ) as FormErrors<Output>,
  );
}

/** NaN, which every schema refuses, unless the text is digits alone. */
export function wholeNumberIn(typed: string): number {
  const text = typed.normalize('NFKC').trim();
  return /^\d+$/.test(text) ? Number(text) : NaN;
}
