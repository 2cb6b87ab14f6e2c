import type { components } from './api-schema.generated';

/** A schema of the server's OpenAPI file, by name. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
