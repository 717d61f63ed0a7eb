import type * as z from 'zod';

/** The contract of one callable function, shared by the app and the server. */
export interface Endpoint<Input extends z.ZodType, Output extends z.ZodType> {
  name: string;
  input: Input;
  output: Output;
}
