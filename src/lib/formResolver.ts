import type { Decoder, DecoderType } from 'decoders';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';

/** One decoder for each field of a form. */
export type FormSchema<Values> = { [Name in keyof Values]: Decoder<Values[Name]> };

export type FormValues<Schema extends Record<string, Decoder<unknown>>> = {
  [Name in keyof Schema]: DecoderType<Schema[Name]>;
};

/** Metro resolves `@hookform/resolvers` as CommonJS, which would bundle react-hook-form twice. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: FormSchema<Output>,
): Resolver<Input, unknown, Output> {
  return (input) => {
    const values: FieldValues = {};
    const errors: FieldErrors = {};
    for (const [name, decoder] of Object.entries<Decoder<unknown>>(schema)) {
      const result = decoder.decode(input[name]);
      if (result.ok) values[name] = result.value;
      else errors[name] = { type: 'validate', message: result.error.text };
    }
    return Object.keys(errors).length > 0
      ? { values: {}, errors: errors as FieldErrors<Input> }
      : { values: values as Output, errors: {} };
  };
}
