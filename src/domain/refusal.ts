type RefusalCode =
  'invalidInput' | 'notFound' | 'readOnly' | 'birdLimit' | 'noUncreditedEgg' | 'totalBelowCredits';

/** A change that a rule rejects. `message` is shown to the keeper, beside `field` if it is set. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly field: string | undefined;

  constructor(code: RefusalCode, message: string, field?: string) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.field = field;
  }
}

export type Result<Value> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

/** Runs `operation` and returns a thrown `Refusal` as a result. Any other error propagates. */
export function catchRefusal<Value>(operation: () => Value): Result<Value> {
  try {
    return { ok: true, value: operation() };
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, refusal: error };
    throw error;
  }
}
